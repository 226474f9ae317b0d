import { useNavigation } from "@react-navigation/native";
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";

export type RouteParams = {
  List: undefined;
  /** Without alarmId, the Editor creates an alarm. The Tone Picker sets toneId. */
  Editor: { alarmId?: string; toneId?: string };
  TonePicker: { toneId: string; editorKey: string };
  Settings: undefined;
  Ringing: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> =
  NativeStackScreenProps<RouteParams, Name>;

export function useAppNavigation(): NativeStackNavigationProp<RouteParams> {
  return useNavigation();
}
