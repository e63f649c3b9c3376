import { type ReactElement, useState } from 'react';
import { AddButton } from '../../components/AddButton';
import { CommandButton } from '../../components/CommandButton';
import { useDatePicker } from '../../components/dialog/DatePicker';
import { Inline, layoutStyles } from '../../components/layout';
import { Page } from '../../components/page/Page';
import { Stepper } from '../../components/Stepper';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useActor, useAppStores, useToday } from '../../hooks/useAppStores';
import { t } from '../../i18n';
import { formatPeriod } from '../../i18n/format';
import { isRoleAllowed } from '../../rules/permissions';
import {
  copyPreviousWeek,
  repeatShift,
  saveShift,
} from '../../services/shifts/commands';
import { addDays, getWeekPeriod, getWeekStart } from '../../utils/dates';
import { RosterGrid } from './RosterGrid';
import { WeekSwiper } from './WeekSwiper';

export function ScheduleScreen({
  navigation,
}: ScreenProps<'Schedule'>): ReactElement {
  const { commands, notices } = useAppStores();
  const today = useToday();
  const pickDate = useDatePicker();
  const canEdit = isRoleAllowed(useActor(), saveShift.access);
  const [weekStart, setWeekStart] = useState(getWeekStart(today));
  const stepWeek = (step: number): void =>
    setWeekStart((current) => addDays(current, step * 7));

  async function pickWeek(): Promise<void> {
    setWeekStart(
      getWeekStart(
        (await pickDate(t('schedule.week'), weekStart)) ?? weekStart,
      ),
    );
  }

  async function copyWeek(): Promise<void> {
    const result = await commands.run(copyPreviousWeek, { weekStart });
    if (result) {
      notices.show(t('schedule.added', { count: result.value }));
    }
  }

  const actions = canEdit && (
    <Inline gap="xs" isWrapping>
      <CommandButton
        command={copyPreviousWeek}
        label={t('schedule.copy')}
        style={layoutStyles.grow}
        onPress={copyWeek}
      />
      <CommandButton
        command={repeatShift}
        label={t('tasks.repeat')}
        accessibleName={t('schedule.repeat')}
        style={layoutStyles.grow}
        onPress={() =>
          navigation.navigate('ShiftPatternForm', { firstDate: weekStart })
        }
      />
      <AddButton
        command={saveShift}
        accessibleName={t('schedule.add')}
        onPress={() =>
          navigation.navigate('ShiftForm', {
            date: getWeekStart(today) === weekStart ? today : weekStart,
          })
        }
      />
    </Inline>
  );
  return (
    <Page title={t('schedule.title')}>
      <Stepper
        label={formatPeriod(getWeekPeriod(weekStart))}
        previousLabel={t('schedule.previousWeek')}
        nextLabel={t('schedule.nextWeek')}
        onStep={stepWeek}
        onPressLabel={pickWeek}
      />
      <WeekSwiper onStep={stepWeek}>
        <RosterGrid weekStart={weekStart} header={actions} />
      </WeekSwiper>
    </Page>
  );
}
