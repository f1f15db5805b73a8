import {geofence, office, type Office} from '@hrms/core';
import {mdiCrosshairsGps} from '@mdi/js';
import {useForm} from 'lib/forms/useForm';
import {useAction} from 'lib/useAction';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {readLocation} from 'services/device/location';
import type {LocationReading} from 'services/device/types';
import {Button} from '../Button';
import {NumberField} from '../fields/NumberField';
import {Slider} from '../fields/Slider';
import {SubmitButton} from '../fields/SubmitButton';
import {TextField} from '../fields/TextField';
import {Column, Row} from '../Flex';
import {Notice} from '../Notice';
import {Text} from '../Text';
import {Sheet} from './Sheet';

/** The slider's reach. A larger site's radius is typed. */
const RADIUS = {min: 50, max: 1000, step: 10};
const USUAL_RADIUS_M = 200;

/** Six decimals are a tenth of a metre. */
const rounded = (degrees: number) => Number(degrees.toFixed(6));

interface Props {
  title: string;
  /** The office to edit; left out, a new one. */
  value?: Partial<Office> | null;
  /** Asks for a name too, as where there are several offices. */
  named?: boolean;
  /** A refusal that it throws is shown in the sheet, which otherwise closes. */
  onSave: (office: Office) => unknown;
  onClose: () => void;
  /** More buttons, such as "Remove". */
  children?: ReactNode;
}

/** An office's place and radius, from the current position or typed. Render it only while open. */
export function OfficeSheet(props: Props) {
  const {t} = useTranslation();
  const {value, named} = props;
  const [reading, setReading] = useState<LocationReading>();
  const form = useForm({
    schema: named ? office : geofence,
    defaults: {
      name: value?.name ?? '',
      lat: value?.lat ?? null,
      lng: value?.lng ?? null,
      radiusM: (value?.radiusM ?? USUAL_RADIUS_M) as number | null,
    },
    guard: false,
    submit: async (place) => props.onSave({name: '', ...place}),
    onSaved: props.onClose,
  });
  const locate = useAction(async () => {
    const found = await readLocation();
    setReading(found);
    if (!found.fix) return;
    form.change('lat', rounded(found.fix.lat));
    form.change('lng', rounded(found.fix.lng));
  });
  const radiusM = form.values.radiusM || RADIUS.min;

  return (
    <Sheet
      title={props.title}
      onClose={props.onClose}
      footer={
        <SubmitButton form={form} label={t('workplace.saveOffice')}>
          {props.children}
        </SubmitButton>
      }>
      <Text color="muted">{t('workplace.officeHint')}</Text>
      {named && (
        <TextField {...form.field('name')} label={t('workplace.officeName')} />
      )}
      <Button
        variant="secondary"
        icon={mdiCrosshairsGps}
        label={t('workplace.usePosition')}
        busy={locate.busy}
        onPress={locate.run}
      />
      {reading && <ReadingNotice reading={reading} />}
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
    </Sheet>
  );
}

function ReadingNotice({reading}: {reading: LocationReading}) {
  const {t} = useTranslation();
  if (!reading.fix) {
    return (
      <Notice tone="warning" message={t(`workplace.noFix.${reading.reason}`)} />
    );
  }
  const metres = Math.round(reading.fix.accuracyM);
  return <Notice message={t('workplace.found', {metres})} />;
}
