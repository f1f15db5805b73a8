import {View} from 'react-native';
import styled from 'styled-components/native';
import {color, radius, space} from 'theme/tokens';
import {Text} from './Text';

/** Draws nothing for zero. */
export function CountBadge({count}: {count?: number}) {
  if (!count) return null;
  return (
    <Pill>
      <Text bold variant="caption" color="onBrand" maxFontSizeMultiplier={1.3}>
        {count > 99 ? '99+' : count}
      </Text>
    </Pill>
  );
}

const Pill = styled(View)`
  min-width: ${space(5)};
  align-items: center;
  padding: ${space(0.5)} ${space(1.5)};
  border-radius: ${radius('round')};
  background-color: ${color('brand')};
`;
