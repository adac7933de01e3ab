import { defineScreenshot } from '@/dev/screenshots/define-screenshot';

defineScreenshot('lock-screen', {
  settings: { lockEnabled: true },
  phoneState: { shouldAuthenticationSucceed: false },
});
