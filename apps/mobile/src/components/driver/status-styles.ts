/** How each status of an application is drawn. */
export const statusStyles = {
  pending: { icon: 'progress-clock', tone: 'goldText' },
  approved: { icon: 'shield-check-outline', tone: 'success' },
  rejected: { icon: 'file-alert-outline', tone: 'danger' },
  suspended: { icon: 'account-cancel-outline', tone: 'danger' },
} as const;
