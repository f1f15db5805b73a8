import {Path, Rect, Svg} from 'components/svg';
import qrcode from 'qrcode-generator';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useTheme} from 'styled-components/native';
import {lightPalette} from 'theme/palettes';

/** The blank border that scanners need, in modules. */
const MARGIN = 4;

function draw(text: string) {
  const code = qrcode(0, 'M');
  code.addData(text);
  code.make();
  const count = code.getModuleCount();
  let path = '';
  for (let row = 0; row < count; row++) {
    for (let column = 0; column < count; column++) {
      if (code.isDark(row, column))
        path += `M${column + MARGIN} ${row + MARGIN}h1v1h-1z`;
    }
  }
  return {path, modules: count + 2 * MARGIN};
}

/** Dark on light in both themes, since not every scanner reads the reverse. */
export function QrCode({link}: {link: string}) {
  const {t} = useTranslation();
  const side = useTheme().space(48);
  const {path, modules} = useMemo(() => draw(link), [link]);
  return (
    <View accessible role="img" aria-label={t('employees.invite.qr')}>
      <Svg
        aria-hidden
        width={side}
        height={side}
        viewBox={`0 0 ${modules} ${modules}`}>
        <Rect
          width={modules}
          height={modules}
          rx={1}
          fill={lightPalette.color.surface}
        />
        <Path d={path} fill={lightPalette.color.text} />
      </Svg>
    </View>
  );
}
