import type {ReactNode} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import {Centred} from 'components/Centred';
import {Column} from 'components/Flex';
import {FloatingButton, type FloatingAction} from 'components/FloatingButton';
import {LastUpdated} from 'components/LastUpdated';
import {useShieldOnOpenAndClose} from 'lib/lastTap';
import type {Query} from 'store/api/query';
import {color} from 'theme/tokens';
import {Header, type HeaderProps} from './Header';

export interface FrameProps extends HeaderProps {
  /** Stays under the header: tabs, a search field, filters. */
  top?: ReactNode;
  /** The main action, pinned to the bottom and above the keyboard. */
  footer?: ReactNode;
  floating?: FloatingAction;
  /** As wide as a page, where the default is as wide as a form. */
  wide?: boolean;
}

interface Props extends FrameProps {
  query?: Query<unknown>;
  children: ReactNode;
}

/** What surrounds the scrolling part of every signed-in screen. */
export function ScreenFrame(props: Props) {
  const {top, footer, floating, wide, query, children} = props;
  const {bottom} = useSafeAreaInsets();
  const width = wide ? 'page' : 'form';
  useShieldOnOpenAndClose();
  return (
    <Page grow $bottom={footer ? 0 : bottom}>
      <Header {...props} />
      {top ? (
        <Top>
          <Centred $width={width}>{top}</Centred>
        </Top>
      ) : null}
      {query && <LastUpdated query={query} />}
      <Column grow>
        {children}
        {floating && <FloatingButton {...floating} />}
      </Column>
      {footer ? (
        <Footer $bottom={bottom}>
          <Centred $width={width} gap={2} paddingX={4} paddingY={3}>
            {footer}
          </Centred>
        </Footer>
      ) : null}
    </Page>
  );
}

const Page = styled(Column)<{$bottom: number}>`
  padding-bottom: ${({$bottom}) => $bottom}px;
  background-color: ${color('page')};
`;

const Top = styled(Column)`
  border-bottom-width: 1px;
  border-color: ${color('divider')};
  background-color: ${color('surface')};
`;

const Footer = styled(Column)<{$bottom: number}>`
  padding-bottom: ${({$bottom}) => $bottom}px;
  border-top-width: 1px;
  border-color: ${color('divider')};
  background-color: ${color('surface')};
`;
