import type {ReactNode} from 'react';
import styled from 'styled-components/native';
import {color, radius} from 'theme/tokens';
import {Column} from './Flex';

export interface CardProps {
  children: ReactNode;
  /** No padding and no gaps, for rows that bring their own. */
  flush?: boolean;
  gap?: number;
}

export function Card({children, flush, gap = 4}: CardProps) {
  return (
    <Surface gap={flush ? 0 : gap} padding={flush ? 0 : 4}>
      {children}
    </Surface>
  );
}

const Surface = styled(Column)`
  overflow: hidden;
  border: 1px solid ${color('divider')};
  border-radius: ${radius('card')};
  background-color: ${color('surface')};
`;
