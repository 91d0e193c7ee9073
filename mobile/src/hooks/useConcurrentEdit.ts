import { pickChangedFields } from '@dutyline/core';
import { useRef } from 'react';
import { getRefusalCode } from '../utils/errorText';
import { useServices } from './useServices';

type SaveEdit<Fields> = (
  edited: Fields,
  sendEdit: (body: Fields & { original: Fields }) => Promise<unknown>,
) => Promise<void>;

/**
 * Returns a function that saves a form's values together with those that it opened with, so that the server changes
 * only what this user changed. If someone else changed the same field, the first save fails and a second one applies.
 */
export function useConcurrentEdit<Fields extends object>(current: Fields): SaveEdit<Fields> {
  const { sync } = useServices();
  const shownValues = useRef(current);
  const hasReportedConflict = useRef(false);

  return async (edited, sendEdit) => {
    const original = hasReportedConflict.current ? current : shownValues.current;
    const changes = pickChangedFields(shownValues.current, edited);
    try {
      await sendEdit({ ...original, ...changes, original });
    } catch (error) {
      if (getRefusalCode(error) === 'edit_conflict') {
        hasReportedConflict.current = true;
        await sync.pullNow();
      }
      throw error;
    }
    shownValues.current = edited;
    hasReportedConflict.current = false;
  };
}
