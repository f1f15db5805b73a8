import {useRoute} from '@react-navigation/native';
import type {ReactNode} from 'react';
import styled from 'styled-components/native';
import {Column, Row} from 'components/Flex';
import {EmptyState, type EmptyStateProps} from 'components/States';
import {useAppNavigation} from 'navigation/routes';
import {color, size} from 'theme/tokens';
import {useWidth} from 'theme/useWidth';
import {InDetailPane} from './Header';
import {ScreenFrame} from './ScreenFrame';

interface Props {
  list: ReactNode;
  /** The selected item's screen. On a phone it is opened on the stack instead. */
  detail: ReactNode;
  /** Shown beside the list while nothing is selected. */
  placeholder: EmptyStateProps;
}

/** From desk width, a list and its detail side by side. The list is never remounted. */
export function SplitView({list, detail, placeholder}: Props) {
  const {desk} = useWidth();
  return (
    <Row grow align="stretch">
      <ListPane $desk={desk}>{list}</ListPane>
      {desk && (
        <Column grow>
          <InDetailPane value>
            {detail || (
              <ScreenFrame title="">
                <Column grow justify="center">
                  <EmptyState tone="neutral" {...placeholder} />
                </Column>
              </ScreenFrame>
            )}
          </InDetailPane>
        </Column>
      )}
    </Row>
  );
}

/** The item whose detail stands beside the list, and the way to open one. On a phone that is `openScreen`. */
export function useSelected(openScreen: (id: string) => void) {
  const {desk} = useWidth();
  const navigation = useAppNavigation();
  const {selected}: {selected?: string} = {...useRoute().params};
  if (!desk) return {selected: undefined, open: openScreen};
  return {selected, open: (id: string) => navigation.setParams({selected: id})};
}

const ListPane = styled(Column)<{$desk: boolean}>`
  width: ${({$desk}) => ($desk ? 48 : 100)}%;
  max-width: ${({$desk}) => ($desk ? size('listPane') : '100%')};
  border-right-width: ${({$desk}) => ($desk ? 1 : 0)}px;
  border-color: ${color('divider')};
`;
