import {mdiChevronRight} from '@mdi/js';
import type {ReactNode} from 'react';
import styled from 'styled-components/native';
import {size, space} from 'theme/tokens';
import {useTextRoom} from 'theme/useTextRoom';
import {Column, Row} from './Flex';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
  title: string;
  subtitle?: string | null;
  /** A line in orange, for dates. */
  date?: string;
  /** An avatar or an icon. */
  leading?: ReactNode;
  /** A chip or a figure. Never a control: use `before` or `after` for that. */
  trailing?: ReactNode;
  /** Controls beside the pressable part, such as a checkbox or an icon button. */
  before?: ReactNode;
  after?: ReactNode;
  /** More lines under the subtitle. */
  children?: ReactNode;
  chevron?: boolean;
  selected?: boolean;
  onPress?: () => unknown;
  onLongPress?: () => unknown;
}

export function ListRow(props: Props) {
  const {title, subtitle, date, selected = false, onPress} = props;
  const room = useTextRoom(28);
  const content = (
    <Content gap={3} paddingX={4} paddingY={3}>
      {props.leading}
      <Words grow wrap gap={2}>
        <Column gap={0.5} style={room}>
          <Text bold variant="large" numberOfLines={3}>
            {title}
          </Text>
          {subtitle ? (
            // An email is cut short, not broken in the middle.
            <Text color="muted" numberOfLines={subtitle.includes(' ') ? 2 : 1}>
              {subtitle}
            </Text>
          ) : null}
          {date ? <Text color="accent">{date}</Text> : null}
          {props.children ? <Extra gap={1}>{props.children}</Extra> : null}
        </Column>
        {props.trailing ? <Trailing>{props.trailing}</Trailing> : null}
      </Words>
      {props.chevron && <Icon path={mdiChevronRight} />}
    </Content>
  );
  return (
    <Row ground={selected ? 'selected' : 'surface'}>
      {props.before}
      <Column grow>
        {onPress ? (
          <Touchable
            {...(selected && {'aria-current': true})}
            onPress={() => onPress()}
            onLongPress={props.onLongPress}>
            {content}
          </Touchable>
        ) : (
          content
        )}
      </Column>
      {props.after}
    </Row>
  );
}

const Content = styled(Row)`
  min-height: ${size('header')};
`;

const Words = styled(Row)`
  align-content: center;
`;

const Extra = styled(Column)`
  margin-top: ${space(1)};
`;

const Trailing = styled(Column)`
  max-width: 100%;
  align-items: flex-end;
`;
