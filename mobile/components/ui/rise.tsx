import type { ReactNode } from "react";
import type { ViewProps } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";

// Reanimated skips this when the system asks for reduced motion.
const ENTERING = FadeInDown.duration(200).withInitialValues({ transform: [{ translateY: 8 }] });

/** Fades and rises into place when it mounts. */
export const Rise = (props: ViewProps): ReactNode => <Animated.View entering={ENTERING} {...props} />;
