import {LANGUAGES, type Language} from '@hrms/core';
import {mdiArrowLeft, mdiTranslate} from '@mdi/js';
import {useRoute} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Centred} from 'components/Centred';
import {Column, Row} from 'components/Flex';
import {FormScroll} from 'components/FormScroll';
import {IconButton} from 'components/IconButton';
import {Logo} from 'components/Logo';
import {Text} from 'components/Text';
import {useScreenTitle} from 'layouts/Header';
import {chooseLanguage, languageNames} from 'lib/i18n';
import {useShieldOnOpenAndClose} from 'lib/lastTap';
import {useAppNavigation} from 'navigation/routes';
import {useLanguage} from 'store/session/hooks';
import {color, size} from 'theme/tokens';

interface Props {
  title: string;
  children: ReactNode;
  /** Links under the card. */
  links?: ReactNode;
  onLanguage?: (chosen: Language) => void;
}

/** The centred card with an orange head, with the way back and the switch of language. */
export function AccountCard({title, children, links, onLanguage}: Props) {
  const {t} = useTranslation();
  const {top, bottom} = useSafeAreaInsets();
  const navigation = useAppNavigation();
  const language = useLanguage();
  const {key} = useRoute();
  const first = navigation.getState().routes[0]?.key === key;
  useShieldOnOpenAndClose();
  useScreenTitle(title);
  return (
    <Column ground="page" grow style={{paddingTop: top}}>
      <FormScroll
        contentContainerStyle={{
          flexGrow: 1,
          justifyContent: 'center',
          paddingBottom: bottom,
        }}>
        <Centred $width="dialog" gap={5} paddingX={4} paddingY={6}>
          <Logo />
          <Card flush>
            <Head gap={1} paddingX={first ? 5 : 1} paddingY={1}>
              {!first && (
                <IconButton
                  icon={mdiArrowLeft}
                  color="onBrand"
                  label={t('common.back')}
                  onPress={navigation.goBack}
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
          <Column align="center">
            {links}
            {LANGUAGES.filter((other) => other !== language).map((other) => (
              <Button
                key={other}
                variant="link"
                icon={mdiTranslate}
                label={languageNames[other]}
                onPress={() => {
                  onLanguage?.(other);
                  void chooseLanguage(other);
                }}
              />
            ))}
          </Column>
        </Centred>
      </FormScroll>
    </Column>
  );
}

const Head = styled(Row)`
  min-height: ${size('header')};
  background-color: ${color('brand')};
`;
