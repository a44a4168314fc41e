import { renderSignedInApp } from './renderApp';
import { openTab, pressControl } from './userActions';

type WorkChip = 'Projects' | 'Tasks' | 'Deals' | 'Companies' | 'Contacts';

/** Launches the app signed in, and opens one list of the Work tab. */
export async function renderWork(
  chip: WorkChip,
  options?: Parameters<typeof renderSignedInApp>[0],
) {
  const app = await renderSignedInApp(options);
  await openTab('Work');
  await pressControl('tab', chip);
  return app;
}
