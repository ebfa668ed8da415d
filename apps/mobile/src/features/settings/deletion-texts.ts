import type { Confirmation } from '../../services/services';

export const DELETE_ALL_CONFIRMATION: Confirmation = {
  title: 'Delete all your data?',
  message: 'Your runs, rankings, challenges and name are removed from the server and this phone. This can’t be undone.',
  confirmLabel: 'Delete everything',
};

export const DELETION_FAILURE_TITLES = {
  server: 'Couldn’t reach server — try again',
  storage: 'Couldn’t clear this phone — try again',
};
