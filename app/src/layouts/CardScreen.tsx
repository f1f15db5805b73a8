import {mdiArrowLeft} from '@mdi/js';
import {Card} from 'components/Card';
import {Column, Row} from 'components/Flex';
import {FormScroll} from 'components/FormScroll';
import {IconButton} from 'components/IconButton';
import {Logo} from 'components/Logo';
import {Text} from 'components/Text';
import {useShieldOnOpenAndClose} from 'lib/lastTap';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import {color, size} from 'theme/tokens';
import {useScreenTitle} from './Header';

interface Props {
  title: string;
  children: ReactNode;
  /** Links under the card. */
  below?: ReactNode;
  onBack?: () => void;
}

/** The centred card with an orange head, for the screens before the sign-in. */
export function CardScreen({title, children, below, onBack}: Props) {
  const {t} = useTranslation();
  const {top, bottom} = useSafeAreaInsets();
  useShieldOnOpenAndClose();
  useScreenTitle(title);
  return (
    <Page grow $top={top}>
      <FormScroll
        contentContainerStyle={{
          flexGrow: 1,
          justifyContent: 'center',
          paddingBottom: bottom,
        }}>
        <Centre gap={5} paddingX={4} paddingY={6}>
          <Logo />
          <Card flush>
            <Head gap={1} paddingX={onBack ? 1 : 5} paddingY={1}>
              {onBack && (
                <IconButton
                  icon={mdiArrowLeft}
                  color="onBrand"
                  label={t('common.back')}
                  onPress={onBack}
                />
              )}
              <Text variant="title" color="onBrand" level={1}>
                {title}
              </Text>
            </Head>
            <Column gap={4} padding={5}>
              {children}
            </Column>
          </Card>
          {below}
        </Centre>
      </FormScroll>
    </Page>
  );
}

const Page = styled(Column)<{$top: number}>`
  padding-top: ${({$top}) => $top}px;
  background-color: ${color('page')};
`;

const Centre = styled(Column)`
  width: 100%;
  max-width: ${size('dialog')};
  align-self: center;
`;

const Head = styled(Row)`
  min-height: ${size('header')};
  background-color: ${color('brand')};
`;
