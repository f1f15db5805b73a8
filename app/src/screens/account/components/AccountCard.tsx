import {LANGUAGES, type Language} from '@hrms/core';
import {mdiTranslate} from '@mdi/js';
import {useRoute} from '@react-navigation/native';
import {Button} from 'components/Button';
import {Column} from 'components/Flex';
import {CardScreen} from 'layouts/CardScreen';
import {chooseLanguage, languageNames} from 'lib/i18n';
import {useAppNavigation} from 'navigation/routes';
import type {ReactNode} from 'react';
import {useLanguage} from 'store/session/hooks';

interface Props {
  title: string;
  children: ReactNode;
  links?: ReactNode;
  onLanguage?: (chosen: Language) => void;
}

/** The card of an account screen, with the way back and the switch of language. */
export function AccountCard({title, children, links, onLanguage}: Props) {
  const navigation = useAppNavigation();
  const {key} = useRoute();
  const language = useLanguage();
  const first = navigation.getState().routes[0]?.key === key;
  return (
    <CardScreen
      title={title}
      onBack={first ? undefined : navigation.goBack}
      below={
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
      }>
      {children}
    </CardScreen>
  );
}
