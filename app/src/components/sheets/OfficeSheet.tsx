import {
  geofence,
  type Geofence,
  type Office,
  type SentOffice,
} from '@hrms/core';
import {mdiCrosshairsGps} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useForm, type Form} from 'lib/forms/useForm';
import {readLocation} from 'services/device/location';
import type {LocationReading} from 'services/device/types';
import {ActionButton} from '../ActionButton';
import {NumberField} from '../fields/NumberField';
import {Slider} from '../fields/Slider';
import {TextField} from '../fields/TextField';
import {Column, Row} from '../Flex';
import {Notice} from '../Notice';
import {Text} from '../Text';
import {FormSheet} from './FormSheet';

/** The slider's reach. A larger site's radius is typed. */
const RADIUS = {min: 50, max: 1000, step: 10};
const USUAL_RADIUS_M = 200;

/** Six decimals are a tenth of a metre. */
const rounded = (degrees: number) => Number(degrees.toFixed(6));

export const officeValues = (office?: Partial<Office> | null) => ({
  name: office?.name ?? '',
  lat: office?.lat ?? null,
  lng: office?.lng ?? null,
  radiusM: (office?.radiusM ?? USUAL_RADIUS_M) as number | null,
});

export type OfficeValues = ReturnType<typeof officeValues>;

interface SheetProps {
  title: string;
  onClose: () => void;
}

interface Props extends SheetProps {
  value?: Geofence | null;
  onSave: (office: SentOffice) => void;
}

/** Picks a place for a form that saves it later. */
export function OfficeSheet({value, onSave, ...sheet}: Props) {
  const form = useForm({
    schema: geofence,
    defaults: officeValues(value),
    saving: {
      kind: 'repeatable',
      send: async ({body}) => onSave({name: '', ...body}),
    },
    onSaved: sheet.onClose,
  });
  return <OfficeFormSheet {...sheet} form={form} />;
}

interface FormProps extends SheetProps {
  form: Form<OfficeValues>;
  /** Asks for a name too, as where there are several offices. */
  named?: boolean;
}

/** An office's place and radius, from the current position or typed. Render it only while open. */
export function OfficeFormSheet({form, named, ...sheet}: FormProps) {
  const {t} = useTranslation();
  const [reading, setReading] = useState<LocationReading>();
  async function locate() {
    const found = await readLocation();
    setReading(found);
    if (!found.fix) return;
    form.change('lat', rounded(found.fix.lat));
    form.change('lng', rounded(found.fix.lng));
  }
  const radiusM = form.values.radiusM || RADIUS.min;

  return (
    <FormSheet {...sheet} form={form} submitLabel={t('workplace.saveOffice')}>
      <Text color="muted">{t('workplace.officeHint')}</Text>
      {named && (
        <TextField {...form.field('name')} label={t('workplace.officeName')} />
      )}
      <ActionButton
        variant="secondary"
        icon={mdiCrosshairsGps}
        label={t('workplace.usePosition')}
        work={locate}
      />
      {reading?.fix && (
        <Notice
          message={t('workplace.found', {
            metres: Math.round(reading.fix.accuracyM),
          })}
        />
      )}
      {reading?.reason && (
        <Notice
          tone="warning"
          message={t(`workplace.noFix.${reading.reason}`)}
        />
      )}
      <Row gap={3} align="flex-start">
        {(['lat', 'lng'] as const).map((axis) => (
          <Column grow key={axis}>
            <NumberField
              signed
              {...form.field(axis)}
              label={t(`workplace.${axis}`)}
            />
          </Column>
        ))}
      </Row>
      <Column gap={1}>
        <NumberField {...form.field('radiusM')} label={t('workplace.radius')} />
        <Slider
          {...RADIUS}
          label={t('workplace.radiusSlider')}
          text={`${radiusM} m`}
          value={Math.min(radiusM, RADIUS.max)}
          onChange={(metres) => form.change('radiusM', metres)}
        />
      </Column>
    </FormSheet>
  );
}
