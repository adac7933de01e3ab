import { defineScreenshot } from '@/dev/screenshots/define-screenshot';

defineScreenshot('launch-database-error', { phoneState: { shouldFailDatabaseOpen: true } });
