import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

const MARK = { dataSet: { rise: "" } };

/** Animated by the rule in `public/index.html`, which keeps Reanimated out of the web bundle. */
export const Rise = (props: ViewProps): ReactNode => <View {...MARK} {...props} />;
