// expo-task-manager stores these names, and unregisters a task whose name is no longer defined.
export const SYNC_TASK_NAME = 'sync-calls';
export const PROMPT_ACTION_TASK_NAME = 'apply-prompt-action';
