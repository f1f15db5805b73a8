import type {ReactNode} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Centred} from 'components/Centred';
import {Column} from 'components/Flex';
import {FloatingButton, type FloatingAction} from 'components/FloatingButton';
import {LastUpdated} from 'components/LastUpdated';
import {useShieldOnOpenAndClose} from 'lib/lastTap';
import type {Query} from 'store/api/query';
import {Header, type HeaderProps} from './Header';

export interface FrameProps extends HeaderProps {
  /** Stays under the header: tabs, a search field, filters. */
  top?: ReactNode;
  /** The main action, pinned to the bottom and above the keyboard. */
  footer?: ReactNode;
  floating?: FloatingAction | false;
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
    <Column ground="page" grow style={{paddingBottom: footer ? 0 : bottom}}>
      <Header {...props} />
      {top ? (
        <Column ground="surface" line="Bottom">
          <Centred $width={width}>{top}</Centred>
        </Column>
      ) : null}
      {query && <LastUpdated query={query} />}
      <Column grow>
        {children}
        {floating && <FloatingButton {...floating} />}
      </Column>
      {footer ? (
        <Column ground="surface" line="Top" style={{paddingBottom: bottom}}>
          <Centred $width={width} gap={2} paddingX={4} paddingY={3}>
            {footer}
          </Centred>
        </Column>
      ) : null}
    </Column>
  );
}
