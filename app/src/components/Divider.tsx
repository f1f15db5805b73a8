import {View} from 'react-native';
import styled from 'styled-components/native';
import {color} from 'theme/tokens';

export const Divider = styled(View)`
  height: 1px;
  background-color: ${color('divider')};
`;
