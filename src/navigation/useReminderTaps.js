import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppModel } from '../context/appModel.js';

/** Opens the reader at the stored position when the reminder is tapped. Screens beneath it keep their state. */
export function useReminderTaps(navigationRef) {
  const { services, position } = useAppModel();

  useEffect(
    () =>
      services.reminders.subscribeToTaps(() => {
        const { verseId, mood } = position.getState();
        const isReaderOpen = navigationRef.getCurrentRoute()?.name === 'Reader';
        const createAction = isReaderOpen ? StackActions.replace : StackActions.push;
        navigationRef.dispatch(createAction('Reader', { verseId, mood }));
      }),
    [services, position, navigationRef],
  );
}
