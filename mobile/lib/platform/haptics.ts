import * as Haptics from "expo-haptics";

/** A device without a motor rejects, which changes nothing for the user. */
const ignore = (): void => undefined;

export const feelChoice = (): void => void Haptics.selectionAsync().catch(ignore);

export const feelSuccess = (): void =>
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignore);
