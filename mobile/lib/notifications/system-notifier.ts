import type * as Notifications from "expo-notifications";
import { languageToolsFor } from "../language/language";
import type { Notifier, Permission, Scheduled } from "./notifier";

const CHANNEL = "reminders";

const named = ({ granted, canAskAgain, status }: Notifications.NotificationPermissionsStatus): Permission =>
  granted ? "granted" : canAskAgain && status === "undetermined" ? "undetermined" : "denied";

const toScheduled = ({ identifier, content }: Notifications.NotificationRequest): Scheduled => ({
  id: identifier,
  fireAt: Number(content.data?.fireAt),
  title: content.title ?? "",
  body: content.body ?? "",
});

/** Loaded on first use: the import can throw in Expo Go on Android, and start-up does not need it. */
async function load(): Promise<typeof Notifications> {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro evaluates a module at its require
  const system = require("expo-notifications") as typeof Notifications;
  system.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  // Android shows no permission prompt until a channel exists. On iOS this does nothing.
  await system.setNotificationChannelAsync(CHANNEL, {
    // Shown in the system's settings, so in the system's language.
    name: languageToolsFor(null).t("reminders.channel"),
    importance: system.AndroidImportance.HIGH,
  });
  return system;
}

export function createSystemNotifier(): Notifier {
  let loading: Promise<typeof Notifications> | undefined;
  const loaded = (): Promise<typeof Notifications> => (loading ??= load());

  return {
    async schedule(id, fireAt, title, body) {
      const system = await loaded();
      await system.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { fireAt } },
        trigger: { type: system.SchedulableTriggerInputTypes.DATE, date: fireAt, channelId: CHANNEL },
      });
    },
    async cancel(id) {
      const system = await loaded();
      await Promise.all([system.cancelScheduledNotificationAsync(id), system.dismissNotificationAsync(id)]);
    },
    permission: () =>
      loaded().then(
        async (system) => named(await system.getPermissionsAsync()),
        () => "denied",
      ),
    requestPermission: () =>
      loaded().then(
        async (system) => named(await system.requestPermissionsAsync()),
        () => "denied",
      ),
    async list() {
      const system = await loaded();
      const shown = (await system.getPresentedNotificationsAsync()).map(({ request }) => request);
      return [...shown, ...(await system.getAllScheduledNotificationsAsync())].map(toScheduled);
    },
    onOpen(listener) {
      const listening = loaded().then(
        (system) => {
          const handle = (response: Notifications.NotificationResponse | null): void => {
            if (!response) return;
            system.clearLastNotificationResponse();
            listener(response.notification.request.identifier);
          };
          // The tap that launched the app came before there was a listener.
          handle(system.getLastNotificationResponse());
          return system.addNotificationResponseReceivedListener(handle);
        },
        () => undefined,
      );
      return () => void listening.then((subscription) => subscription?.remove());
    },
  };
}
