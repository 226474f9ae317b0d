import { millisecondsInMinute } from "date-fns/constants";
import { version as getUuidVersion } from "uuid";

import {
  PERMISSION_STATUSES,
  type PermissionStatus,
} from "../../../models/Permission";
import { floorTo } from "../../time/localTime";
import type { Spec } from "../native/NativeAlarmKitIOS";
import type { LogError } from "../services";
import {
  type AlertText,
  createRequestId,
  getAlertContent,
} from "./alertContent";
import type { PlannedSystemAlarm } from "./planSystemAlarms";

// StopAlarmIntent gives its retry alarm a random UUID; planned alarms have name-based ones.
const RETRY_UUID_VERSION = 4;

const isRetryAlarm = (id: string): boolean =>
  getUuidVersion(id) === RETRY_UUID_VERSION;

function hasAlarmInMinute(alarms: PlannedSystemAlarm[], atMs: number): boolean {
  const minuteMs = floorTo(atMs, millisecondsInMinute);
  return alarms.some(
    ({ schedule }) =>
      "fixed" in schedule &&
      floorTo(schedule.fixed.atMs, millisecondsInMinute) === minuteMs,
  );
}

/** AlarmKit. No method rejects, because notifications are the fallback when it fails. */
interface SystemAlarms {
  /** Resolves undefined before iOS 26. */
  getStatus(): Promise<PermissionStatus | undefined>;
  requestPermission(): Promise<void>;
  /** Stops each alerting alarm and cancels each retry. */
  stopAlerts(): Promise<void>;
  /** Makes these the only alarms, apart from those that stopAlerts ends. Resolves true if all are scheduled. */
  reconcileAlarms(alarms: PlannedSystemAlarm[]): Promise<boolean>;
}

/** Decoded as AlarmRequest in Swift. */
interface AlarmRequest {
  id: string;
  title: string;
  soundFile: string;
  openButton: string;
  stopButton: string;
  schedule: PlannedSystemAlarm["schedule"];
}

export function createSystemAlarms(
  alarmKit: Spec,
  text: AlertText,
  logError: LogError,
): SystemAlarms {
  /** Resolves undefined if the call rejects. */
  async function logFailure<Result>(
    call: Promise<Result>,
  ): Promise<Result | undefined> {
    try {
      return await call;
    } catch (error) {
      logError("call AlarmKit", error);
      return undefined;
    }
  }

  async function getStatus(): Promise<PermissionStatus | undefined> {
    const nativeStatus = await logFailure(alarmKit.getAuthorizationStatus());
    return PERMISSION_STATUSES.find((status) => status === nativeStatus);
  }

  function createRequest(alarm: PlannedSystemAlarm): AlarmRequest {
    const fields = {
      ...getAlertContent(alarm, text),
      openButton: text.openButton,
      stopButton: text.stopButton,
      schedule: alarm.schedule,
    };
    return { id: createRequestId(fields), ...fields };
  }

  /** At the system's limit, an earlier request replaces the latest scheduled one. */
  async function addRequests(
    requests: AlarmRequest[],
    scheduledIds: Set<string>,
  ): Promise<void> {
    for (const [index, request] of requests.entries()) {
      if (scheduledIds.has(request.id)) {
        continue;
      }
      const addRequest = (): Promise<boolean | undefined> =>
        logFailure(alarmKit.scheduleAlarm(JSON.stringify(request)));
      let isScheduled = await addRequest();
      if (isScheduled === false) {
        const latestRequest = requests
          .slice(index + 1)
          .filter(({ id }) => scheduledIds.has(id))
          .at(-1);
        if (!latestRequest) {
          return;
        }
        await logFailure(alarmKit.cancelAlarm(latestRequest.id));
        scheduledIds.delete(latestRequest.id);
        isScheduled = await addRequest();
      }
      if (isScheduled) {
        scheduledIds.add(request.id);
      }
    }
  }

  return {
    getStatus,

    async requestPermission() {
      if ((await getStatus()) === "undetermined") {
        await logFailure(alarmKit.requestAuthorization());
      }
    },

    async stopAlerts() {
      if ((await getStatus()) !== "granted") {
        return;
      }
      const scheduledAlarms = (await logFailure(alarmKit.getAlarms())) ?? [];
      for (const { id, isAlerting } of scheduledAlarms) {
        if (isAlerting) {
          await logFailure(alarmKit.stopAlarm(id));
        } else if (isRetryAlarm(id)) {
          await logFailure(alarmKit.cancelAlarm(id));
        }
      }
    },

    async reconcileAlarms(alarms) {
      if ((await getStatus()) !== "granted") {
        return false;
      }
      const requests = alarms.map(createRequest);
      const scheduledAlarms = (await logFailure(alarmKit.getAlarms())) ?? [];
      // Cancelling precedes adding, so that no minute ever has two alarms.
      for (const { id, isAlerting, atMs } of scheduledAlarms) {
        const isPlanned = requests.some((request) => request.id === id);
        const isRequiredRetry =
          isRetryAlarm(id) &&
          atMs !== undefined &&
          !hasAlarmInMinute(alarms, atMs);
        if (!isPlanned && !isAlerting && !isRequiredRetry) {
          await logFailure(alarmKit.cancelAlarm(id));
        }
      }
      const scheduledIds = new Set(scheduledAlarms.map(({ id }) => id));
      await addRequests(requests, scheduledIds);
      return requests.every(({ id }) => scheduledIds.has(id));
    },
  };
}
