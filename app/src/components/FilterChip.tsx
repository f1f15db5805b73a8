import {mdiCheck, mdiMenuDown} from '@mdi/js';
import type {ReactNode} from 'react';
import {ScrollView} from 'react-native';
import styled from 'styled-components/native';
import {color, radius, size, space} from 'theme/tokens';
import {useWidth} from 'theme/useWidth';
import {Row} from './Flex';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
  label: string;
  selected: boolean;
  onPress: () => unknown;
  /** Opens a choice, where a plain chip switches on and off. */
  menu?: boolean;
}

export function FilterChip({label, selected, onPress, menu}: Props) {
  const ink = selected ? 'accent' : 'text';
  return (
    <Target
      {...(!menu && {role: 'checkbox', 'aria-checked': selected})}
      aria-label={label}
      onPress={() => onPress()}>
      <Pill $selected={selected} paddingX={1.5} paddingY={1.5}>
        {selected && !menu && <Icon path={mdiCheck} size="small" color={ink} />}
        <Label $menu={menu} bold={selected} color={ink} numberOfLines={1}>
          {label}
        </Label>
        {menu && <Icon path={mdiMenuDown} size="small" color={ink} />}
      </Pill>
    </Target>
  );
}

/** A line of chips: it scrolls sideways under a thumb, and wraps for a mouse. */
export function FilterChips({children}: {children: ReactNode}) {
  const {desk} = useWidth();
  const chips = (
    <Row wrap={desk} paddingX={3}>
      {children}
    </Row>
  );
  if (desk) return chips;
  return (
    <Strip
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}>
      {chips}
    </Strip>
  );
}

const Strip = styled(ScrollView)`
  flex-grow: 0;
  flex-shrink: 0;
`;

const Target = styled(Touchable)`
  max-width: ${size('pane')};
  min-height: ${size('target')};
  justify-content: center;
  padding: 0 ${space(0.75)};
  border-radius: ${radius('chip')};
`;

const Pill = styled(Row)<{$selected: boolean}>`
  border-width: 1px;
  border-radius: ${radius('chip')};
  border-color: ${({$selected}) => color($selected ? 'brand' : 'divider')};
  background-color: ${({$selected}) =>
    color($selected ? 'selected' : 'surface')};
`;

// The arrow of a menu brings its own margin.
const Label = styled(Text)<{$menu?: boolean}>`
  margin-left: ${space(1)};
  margin-right: ${({$menu}) => space($menu ? 0 : 1)};
`;
