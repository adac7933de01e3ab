import { hashKey } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useAction } from '@/hooks/use-action';
import { useRuntimeQuery } from '@/hooks/use-runtime-query';
import type { WorkHours } from '@/lib/settings/work-hours';
import { isWeekValid, saveWorkHours } from '@/lib/settings/work-hours-form';

export interface WorkHoursForm {
  week: WorkHours[];
  setWeek(week: WorkHours[]): void;
  hasUnsavedChanges: boolean;
  isValid: boolean;
  isSaving: boolean;
  saveWeek(onSaved: () => void): void;
}

export function useWorkHours(): UseQueryResult<WorkHours[]> {
  return useRuntimeQuery(['workHours'], ({ repositories }) =>
    repositories.settings.listWorkHours(),
  );
}

export function useWorkHoursForm(storedWeek: WorkHours[]): WorkHoursForm {
  const [week, setWeek] = useState(storedWeek);
  const saveAction = useAction(saveWorkHours);

  return {
    week,
    setWeek,
    hasUnsavedChanges: hashKey(week) !== hashKey(storedWeek),
    isValid: isWeekValid(week),
    isSaving: saveAction.isPending,
    saveWeek: (onSaved) => saveAction.runAction(week, onSaved),
  };
}
