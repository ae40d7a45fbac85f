import { useValue } from '@legendapp/state/react';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { showErrorToast } from '@/components/ui/error-toast';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { SwitchRow } from '@/components/ui/switch-row';
import { SPACING } from '@/constants/layout';
import { useAppData } from '@/hooks/use-app-data';
import { useSettings } from '@/hooks/use-settings';
import { announceMessage } from '@/lib/announce';
import { formatTimeOfDay } from '@/lib/format';

import { Stepper } from './stepper';

const STEP_MINUTES = 30;

function TimeStepper() {
  const { settings$, adjustReminderTime } = useAppData().settings;
  const { reminderMinuteOfDay } = useSettings();

  function changeTime(deltaMinutes: number): void {
    adjustReminderTime(deltaMinutes).then(
      () => announceMessage(formatTimeOfDay(settings$.reminderMinuteOfDay.peek())),
      showErrorToast,
    );
  }

  return (
    <Stepper
      value={formatTimeOfDay(reminderMinuteOfDay)}
      decrement={{ label: 'Remind me earlier', onStep: () => changeTime(-STEP_MINUTES) }}
      increment={{ label: 'Remind me later', onStep: () => changeTime(STEP_MINUTES) }}
    />
  );
}

export function ReminderGroup() {
  const { reminders, openAppSettings } = useAppData();
  const { isReminderEnabled } = useSettings();
  const permission = useValue(reminders.permission$);
  const hasSchedulingFailed = useValue(reminders.hasSchedulingFailed$);
  const [wasRequested, setWasRequested] = useState(false);
  const isOn = isReminderEnabled && permission === 'granted';

  function switchReminder(shouldEnable: boolean): void {
    const result = shouldEnable ? reminders.enableReminder() : reminders.disableReminder();
    result.then(() => setWasRequested(shouldEnable), showErrorToast);
  }

  return (
    <View style={styles.group}>
      <ListGroup title="Studying">
        <SwitchRow
          label="Daily reminder"
          description="On days with something due"
          icon={Bell}
          isOn={isOn}
          onChange={switchReminder}
        />
        {isOn && <ListRow label="Time" icon={Clock} trailing={<TimeStepper />} style={styles.controlRow} />}
      </ListGroup>
      {permission === 'denied' && (isReminderEnabled || wasRequested) && (
        <Banner
          tone="warning"
          icon={BellOff}
          title="Notifications are off for Panelwise"
          message="Allow them to get your reminder."
        >
          <Button
            label="Open phone settings"
            size="small"
            onPress={() => void openAppSettings().catch(showErrorToast)}
          />
        </Banner>
      )}
      {isOn && hasSchedulingFailed && (
        <Banner tone="danger" title="Your phone couldn’t set the reminder">
          <Button label="Try again" size="small" onPress={() => void reminders.rescheduleReminders()} />
        </Banner>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  controlRow: { paddingEnd: 10 },
});
