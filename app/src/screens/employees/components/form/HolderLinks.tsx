import {employee} from '@hrms/core';
import {
  mdiAccountArrowRightOutline,
  mdiAccountReactivateOutline,
} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {Button} from 'components/Button';
import {Row} from 'components/Flex';
import {useAppNavigation} from 'navigation/routes';
import type {ApiError} from 'services/api/errors';
import {usePerson} from 'store/employees';
import {space} from 'theme/tokens';
import {RehireSheet} from '../leaving/RehireSheet';

const holderShape = employee.pick({id: true, name: true, status: true});

interface Props {
  refusal: ApiError;
  onRehired?: (id: string) => void;
}

/** Under a clash, the way to the record that holds the value. The form stays as it is (E1). */
export function HolderLinks({refusal, onRehired}: Props) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const [rehiring, setRehiring] = useState(false);
  const holder = holderShape.safeParse(refusal.body.holder).data;
  const left = holder?.status === 'inactive';
  const leaver = usePerson(left ? holder.id : undefined);
  if (!holder) return null;
  const {id, name} = holder;
  return (
    <Links wrap>
      <Button
        variant="link"
        icon={mdiAccountArrowRightOutline}
        label={t('employees.form.openHolder', {name})}
        onPress={() => navigation.push('Employee', {id})}
      />
      {left && (
        <Button
          variant="link"
          icon={mdiAccountReactivateOutline}
          label={t('employees.form.rehireHolder', {name})}
          onPress={() => setRehiring(true)}
        />
      )}
      {rehiring && leaver && (
        <RehireSheet
          person={leaver}
          onClose={() => setRehiring(false)}
          onDone={() => {
            setRehiring(false);
            onRehired?.(id);
          }}
        />
      )}
    </Links>
  );
}

// Close under the error that they belong to.
const Links = styled(Row)`
  margin: ${space(-4)} ${space(-2)} ${space(-2)};
`;
