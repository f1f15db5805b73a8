import type {ComponentProps} from 'react';
import {useTheme} from 'styled-components/native';
import {Column} from './Flex';

interface Props extends ComponentProps<typeof Column> {
  /** From 0 to 1. */
  share: number;
  /** In steps of the theme's spacing. */
  thickness: number;
}

export function ProgressBar({share, thickness, ...track}: Props) {
  const height = useTheme().space(thickness);
  return (
    <Column
      ground="divider"
      rounded="round"
      style={{overflow: 'hidden'}}
      {...track}>
      <Column
        ground="action"
        style={{width: `${Math.round(share * 100)}%`, height}}
      />
    </Column>
  );
}
