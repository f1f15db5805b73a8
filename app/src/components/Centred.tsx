import styled from 'styled-components/native';
import {size} from 'theme/tokens';
import {Column} from './Flex';

export const Centred = styled(Column)<{$width: 'dialog' | 'form' | 'page'}>`
  width: 100%;
  max-width: ${({$width}) => size($width)};
  align-self: center;
`;
