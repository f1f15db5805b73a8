import {FULL_DAY_MIN, minutesSoFar, type Today} from '@hrms/core';
import {mdiBriefcaseOutline} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {FlagChips, PresenceChip} from 'components/attendance/chips';
import {IconAvatar} from 'components/Avatar';
import {Card} from 'components/Card';
import {Divider} from 'components/Divider';
import {Column, Row} from 'components/Flex';
import {ProgressBar} from 'components/ProgressBar';
import {Text} from 'components/Text';
import {useFormat} from 'lib/useFormat';

export function TodayCard({today, now}: {today: Today; now: number}) {
  const {t} = useTranslation();
  const format = useFormat();
  const date = format.dateOf(now);
  const minutes = minutesSoFar(today, now);
  return (
    <Card>
      <Column align="center" gap={2} paddingY={2}>
        <Text bold variant="large" color="accent" align="center">
          {format.longDate(date)}
        </Text>
        <Text variant="clock" maxFontSizeMultiplier={1.5}>
          {format.time(now)}
        </Text>
        <Row wrap gap={2} justify="center">
          <PresenceChip state={today.state} since={today.since} />
          <FlagChips flags={today.flags} />
        </Row>
      </Column>
      <Divider />
      <Row gap={3}>
        <IconAvatar
          icon={mdiBriefcaseOutline}
          tone={today.state === 'in' ? 'success' : 'neutral'}
        />
        <Column grow gap={2}>
          <Row wrap justify="space-between" align="baseline">
            <Text color="muted">
              {today.date === date
                ? t('home.workedToday')
                : t('home.workedOn', {day: format.day(today.date)})}
            </Text>
            <Text variant="heading">{format.minutes(minutes)}</Text>
          </Row>
          <ProgressBar
            aria-hidden
            thickness={1.5}
            share={Math.min(1, minutes / FULL_DAY_MIN)}
          />
        </Column>
      </Row>
    </Card>
  );
}
