import {useNavigation} from '@react-navigation/native';
import {useConfirm} from 'components/sheets/ConfirmSheet';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {guardPageExit} from 'services/page';

/** Asks before unsaved input is lost. The result lifts the guard at once, for after a save. */
export function useLeaveGuard(unsaved: boolean) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const armed = useRef(false);

  useEffect(() => {
    armed.current = unsaved;
    if (!unsaved) return;
    const stopAsking = navigation.addListener('beforeRemove', (event) => {
      if (!armed.current) return;
      event.preventDefault();
      void confirm({
        title: t('common.unsaved.title'),
        message: t('common.unsaved.message'),
        confirmLabel: t('common.unsaved.discard'),
        cancelLabel: t('common.unsaved.keep'),
        danger: true,
      }).then((yes) => yes && navigation.dispatch(event.data.action));
    });
    const stopGuarding = guardPageExit();
    return () => {
      stopAsking();
      stopGuarding();
    };
  }, [unsaved, navigation, confirm, t]);

  return () => {
    armed.current = false;
  };
}
