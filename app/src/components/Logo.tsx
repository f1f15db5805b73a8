import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useTheme} from 'styled-components/native';
import {lightPalette} from 'theme/palettes';
import {Row} from './Flex';
import {Path, Rect, Svg} from './svg';
import {Text} from './Text';

/** The app's icon: a clock face with a tick. */
const MARK =
  'M36 11a25 25 0 0 1 0 50a25 25 0 0 1 0-50zM26 34.5l8 8l13.5-15M36 11v5.5M36 61v-5.5M11 36h5.5M61 36h-5.5';

export function Logo() {
  const {t} = useTranslation();
  const {color, icon} = useTheme();
  return (
    <Row gap={3} justify="center">
      <View aria-hidden>
        <Svg width={icon.huge} height={icon.huge} viewBox="0 0 72 72">
          <Rect width={72} height={72} rx={16} fill={color.brand} />
          <Path
            d={MARK}
            fill="none"
            stroke={lightPalette.color.surface}
            strokeWidth={5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      <Text variant="title">{t('common.appName')}</Text>
    </Row>
  );
}
