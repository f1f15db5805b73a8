import {useTranslation} from 'react-i18next';
import {Column, Row} from './Flex';
import {Icon} from './Icon';
import {Caption, Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
  label: string;
  /** Shown as "Not set" when empty. */
  value?: string | null;
  icon?: string;
  /** Makes the value a link. */
  onPress?: () => unknown;
}

/** A label over its value, for a flush card. */
export function ValueRow({label, value, icon, onPress}: Props) {
  const {t} = useTranslation();
  const linked = Boolean(onPress && value);
  const content = (
    <Row gap={4} paddingX={4} paddingY={2.5}>
      {icon ? <Icon path={icon} size="small" /> : null}
      <Column grow>
        <Caption>{label}</Caption>
        <Text
          variant="large"
          selectable={!linked}
          color={linked ? 'accent' : value ? 'text' : 'muted'}>
          {value || t('common.notSet')}
        </Text>
      </Column>
    </Row>
  );
  if (!linked) return content;
  return <Touchable onPress={() => onPress?.()}>{content}</Touchable>;
}
