import {useNavigation} from '@react-navigation/native';
import {useConfirm} from 'components/sheets/ConfirmSheet';
import {useEffect, useRef} from 'react';
import {guardPageExit} from 'services/page';
import {i18n} from '../i18n';

export const discardQuestion = (unsure: boolean) => ({
  title: i18n.t('common.unsaved.title'),
  message: i18n.t(`common.unsaved.${unsure ? 'unsure' : 'message'}`),
  confirmLabel: i18n.t('common.unsaved.discard'),
  cancelLabel: i18n.t('common.unsaved.keep'),
  danger: true,
});

/** Asks before unsaved input is lost. The result lifts the guard at once, for after a save. */
export function useLeaveGuard(unsaved: boolean, unsure = false) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const armed = useRef(false);

  useEffect(() => {
    armed.current = unsaved;
  });

  useEffect(() => {
    if (!unsaved) return;
    const stopAsking = navigation.addListener('beforeRemove', (event) => {
      if (!armed.current) return;
      event.preventDefault();
      void confirm(discardQuestion(unsure)).then(
        (yes) => yes && navigation.dispatch(event.data.action),
      );
    });
    const stopGuarding = guardPageExit();
    return () => {
      stopAsking();
      stopGuarding();
    };
  }, [unsaved, unsure, navigation, confirm]);

  return () => {
    armed.current = false;
  };
}
