export function NotificationToasts() {
  return null;
}
