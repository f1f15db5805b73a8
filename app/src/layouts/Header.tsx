import {mdiArrowLeft} from '@mdi/js';
import {useNavigation, useRoute} from '@react-navigation/native';
import {Column, Row} from 'components/Flex';
import {IconButton, IconButtonColor} from 'components/IconButton';
import {Text} from 'components/Text';
import {
  createContext,
  useContext,
  useLayoutEffect,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import {color, space} from 'theme/tokens';

interface RouteLike {
  name: string;
  params?: object;
}

/** Says which screens the menu leads to directly: those have no back arrow. */
export const IsMenuScreen = createContext<(route: RouteLike) => boolean>(
  () => false,
);

/** True beside a list, where a screen is only the detail of what is selected. */
export const InDetailPane = createContext(false);

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Icon buttons, at the end. */
  actions?: ReactNode;
  /** In place of the back arrow, such as "end selection". */
  leading?: ReactNode;
}

/** Names the browser's tab. */
export function useScreenTitle(title: string | undefined) {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    if (title) navigation.setOptions({title});
  }, [navigation, title]);
}

export function Header({title, subtitle, actions, leading}: HeaderProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const {top} = useSafeAreaInsets();
  const detail = useContext(InDetailPane);
  const inMenu = useContext(IsMenuScreen)(route);
  useScreenTitle(detail ? undefined : title);

  const first = navigation.getState()?.routes[0]?.key === route.key;
  const back = !detail && !inMenu && !first && (
    <IconButton
      icon={mdiArrowLeft}
      label={t('common.back')}
      onPress={() => navigation.goBack()}
    />
  );
  const start = leading ?? back;
  return (
    <Bar $top={top}>
      <IconButtonColor value="onHeader">
        {start}
        <Column grow paddingX={start ? 1 : 3} paddingY={1}>
          {title ? (
            <Text
              variant={detail ? 'heading' : 'title'}
              color="onHeader"
              level={detail ? 2 : 1}
              numberOfLines={1}
              maxFontSizeMultiplier={1.5}>
              {title}
            </Text>
          ) : null}
          {subtitle ? (
            <Text variant="caption" color="onHeader" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {actions}
      </IconButtonColor>
    </Bar>
  );
}

const Bar = styled(Row)<{$top: number}>`
  min-height: ${({theme, $top}) => theme.size.header + $top}px;
  padding: ${({$top}) => $top}px ${space(1)} 0;
  background-color: ${color('header')};
`;
