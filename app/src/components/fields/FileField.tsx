import {MAX_FILE_BYTES, MEGABYTE} from '@hrms/core';
import {
  mdiCameraOutline,
  mdiClose,
  mdiFilePdfBox,
  mdiImageOutline,
  mdiPaperclip,
} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {pickFile} from 'lib/pickFile';
import {useAction} from 'lib/useAction';
import {pickPdf, pickPhoto, type PickedFile} from 'services/device/files';
import {Button} from '../Button';
import {Row} from '../Flex';
import {Icon} from '../Icon';
import {IconButton} from '../IconButton';
import {Text} from '../Text';
import {Field, FieldBox, type FieldProps} from './Field';

const LIMIT = {megabytes: MAX_FILE_BYTES / MEGABYTE};

const SOURCES = {
  camera: {icon: mdiCameraOutline, pick: () => pickPhoto('camera')},
  library: {icon: mdiImageOutline, pick: () => pickPhoto('library')},
  pdf: {icon: mdiFilePdfBox, pick: pickPdf},
};

type Source = keyof typeof SOURCES;

/** A PDF or a photo. The sources are buttons, as iOS opens no picker while a sheet closes. */
export function FileField(
  props: FieldProps<PickedFile | null> & {sources: Source[]},
) {
  const {t} = useTranslation();
  const {label, value, onChange} = props;
  const [problem, setProblem] = useState<string>();
  const pick = useAction(async (source: Source) => {
    setProblem(undefined);
    const picked = await pickFile(SOURCES[source].pick, LIMIT.megabytes);
    setProblem(picked.problem);
    if (picked.file) onChange(picked.file);
  });

  return (
    <Field
      {...props}
      error={problem ?? props.error}
      hint={t('files.limit', LIMIT)}>
      {value && (
        <FieldBox $invalid={Boolean(props.error)}>
          <Row grow gap={3} paddingX={3}>
            <Icon path={mdiPaperclip} size="small" />
            <Text grow variant="large" numberOfLines={1}>
              {value.name}
            </Text>
          </Row>
          <IconButton
            icon={mdiClose}
            label={t('common.clearField', {label})}
            onPress={() => onChange(null)}
          />
        </FieldBox>
      )}
      {(!value || props.error) && (
        <Row wrap gap={2}>
          {props.sources.map((source) => (
            <Button
              grow
              key={source}
              variant="secondary"
              icon={SOURCES[source].icon}
              label={t(`files.${source}`)}
              onPress={() => pick.run(source)}
            />
          ))}
        </Row>
      )}
    </Field>
  );
}
