import { baseApi as api } from "../base-api";
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    getAccount: build.query<GetAccountApiResponse, GetAccountApiArg>({
      query: () => ({ url: `/me` }),
    }),
    updateAccount: build.mutation<
      UpdateAccountApiResponse,
      UpdateAccountApiArg
    >({
      query: (queryArg) => ({
        url: `/me`,
        method: "PATCH",
        body: queryArg.userUpdate,
      }),
    }),
    deleteAccount: build.mutation<
      DeleteAccountApiResponse,
      DeleteAccountApiArg
    >({
      query: () => ({ url: `/me`, method: "DELETE" }),
    }),
    getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
      query: () => ({ url: `/health` }),
    }),
    listAlarms: build.query<ListAlarmsApiResponse, ListAlarmsApiArg>({
      query: (queryArg) => ({
        url: `/alarms`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          serial: queryArg.serial,
          activeOnly: queryArg.activeOnly,
        },
      }),
    }),
    listDevices: build.query<ListDevicesApiResponse, ListDevicesApiArg>({
      query: () => ({ url: `/devices` }),
    }),
    acknowledgeAlarms: build.mutation<
      AcknowledgeAlarmsApiResponse,
      AcknowledgeAlarmsApiArg
    >({
      query: (queryArg) => ({
        url: `/alarms/ack`,
        method: "POST",
        body: queryArg.alarmAcknowledgement,
      }),
    }),
    signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
      query: () => ({ url: `/auth/signout`, method: "POST" }),
    }),
    registerPushToken: build.mutation<
      RegisterPushTokenApiResponse,
      RegisterPushTokenApiArg
    >({
      query: (queryArg) => ({
        url: `/me/push-token`,
        method: "PUT",
        body: queryArg.pushToken,
      }),
    }),
    unregisterPushToken: build.mutation<
      UnregisterPushTokenApiResponse,
      UnregisterPushTokenApiArg
    >({
      query: () => ({ url: `/me/push-token`, method: "DELETE" }),
    }),
    claimDevice: build.mutation<ClaimDeviceApiResponse, ClaimDeviceApiArg>({
      query: (queryArg) => ({
        url: `/devices/claim`,
        method: "POST",
        body: queryArg.deviceClaim,
      }),
    }),
    getPushStatus: build.query<GetPushStatusApiResponse, GetPushStatusApiArg>({
      query: () => ({ url: `/me/push-status` }),
    }),
    sendTestAlarm: build.mutation<
      SendTestAlarmApiResponse,
      SendTestAlarmApiArg
    >({
      query: () => ({ url: `/me/test-alarms`, method: "POST" }),
    }),
    verifyCode: build.mutation<VerifyCodeApiResponse, VerifyCodeApiArg>({
      query: (queryArg) => ({
        url: `/auth/verify-code`,
        method: "POST",
        body: queryArg.codeVerification,
      }),
    }),
    requestCode: build.mutation<RequestCodeApiResponse, RequestCodeApiArg>({
      query: (queryArg) => ({
        url: `/auth/request-code`,
        method: "POST",
        body: queryArg.codeRequest,
      }),
    }),
    getDeletionPreview: build.query<
      GetDeletionPreviewApiResponse,
      GetDeletionPreviewApiArg
    >({
      query: () => ({ url: `/me/deletion-preview` }),
    }),
    getEvent: build.query<GetEventApiResponse, GetEventApiArg>({
      query: (queryArg) => ({
        url: `/events/${encodeURIComponent(String(queryArg.eventId))}`,
      }),
    }),
    getDevice: build.query<GetDeviceApiResponse, GetDeviceApiArg>({
      query: (queryArg) => ({
        url: `/devices/${encodeURIComponent(String(queryArg.serial))}`,
      }),
    }),
    updateDevice: build.mutation<UpdateDeviceApiResponse, UpdateDeviceApiArg>({
      query: (queryArg) => ({
        url: `/devices/${encodeURIComponent(String(queryArg.serial))}`,
        method: "PATCH",
        body: queryArg.deviceUpdate,
      }),
    }),
    removeDevice: build.mutation<RemoveDeviceApiResponse, RemoveDeviceApiArg>({
      query: (queryArg) => ({
        url: `/devices/${encodeURIComponent(String(queryArg.serial))}`,
        method: "DELETE",
      }),
    }),
    acknowledgeAlarm: build.mutation<
      AcknowledgeAlarmApiResponse,
      AcknowledgeAlarmApiArg
    >({
      query: (queryArg) => ({
        url: `/events/${encodeURIComponent(String(queryArg.eventId))}/ack`,
        method: "POST",
      }),
    }),
    getDeviceState: build.query<
      GetDeviceStateApiResponse,
      GetDeviceStateApiArg
    >({
      query: (queryArg) => ({
        url: `/devices/${encodeURIComponent(String(queryArg.serial))}/state`,
      }),
    }),
    listEvents: build.query<ListEventsApiResponse, ListEventsApiArg>({
      query: (queryArg) => ({
        url: `/devices/${encodeURIComponent(String(queryArg.serial))}/events`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          type: queryArg["type"],
          from: queryArg["from"],
          to: queryArg.to,
          channelKind: queryArg.channelKind,
          channelIndex: queryArg.channelIndex,
        },
      }),
    }),
    listMembers: build.query<ListMembersApiResponse, ListMembersApiArg>({
      query: (queryArg) => ({
        url: `/devices/${encodeURIComponent(String(queryArg.serial))}/members`,
      }),
    }),
    inviteMember: build.mutation<InviteMemberApiResponse, InviteMemberApiArg>({
      query: (queryArg) => ({
        url: `/devices/${encodeURIComponent(String(queryArg.serial))}/members`,
        method: "POST",
        body: queryArg.invitation,
      }),
    }),
    getPairing: build.query<GetPairingApiResponse, GetPairingApiArg>({
      query: (queryArg) => ({
        url: `/devices/${encodeURIComponent(String(queryArg.serial))}/pairing`,
      }),
    }),
    updatePairing: build.mutation<
      UpdatePairingApiResponse,
      UpdatePairingApiArg
    >({
      query: (queryArg) => ({
        url: `/devices/${encodeURIComponent(String(queryArg.serial))}/pairing`,
        method: "PUT",
        body: queryArg.pairingUpdate,
      }),
    }),
    listChannels: build.query<ListChannelsApiResponse, ListChannelsApiArg>({
      query: (queryArg) => ({
        url: `/devices/${encodeURIComponent(String(queryArg.serial))}/channels`,
      }),
    }),
    updateChannels: build.mutation<
      UpdateChannelsApiResponse,
      UpdateChannelsApiArg
    >({
      query: (queryArg) => ({
        url: `/devices/${encodeURIComponent(String(queryArg.serial))}/channels`,
        method: "PUT",
        body: queryArg.channelUpdateList,
      }),
    }),
    createCommand: build.mutation<
      CreateCommandApiResponse,
      CreateCommandApiArg
    >({
      query: (queryArg) => ({
        url: `/devices/${encodeURIComponent(String(queryArg.serial))}/commands`,
        method: "POST",
        body: queryArg.commandRequest,
      }),
    }),
    getTimeline: build.query<GetTimelineApiResponse, GetTimelineApiArg>({
      query: (queryArg) => ({
        url: `/devices/${encodeURIComponent(String(queryArg.serial))}/timeline`,
        params: {
          channelKind: queryArg.channelKind,
          channelIndex: queryArg.channelIndex,
          range: queryArg.range,
        },
      }),
    }),
    getTestAlarm: build.query<GetTestAlarmApiResponse, GetTestAlarmApiArg>({
      query: (queryArg) => ({
        url: `/me/test-alarms/${encodeURIComponent(String(queryArg.deliveryId))}`,
      }),
    }),
    getNetConfig: build.query<GetNetConfigApiResponse, GetNetConfigApiArg>({
      query: (queryArg) => ({
        url: `/devices/${encodeURIComponent(String(queryArg.serial))}/net-config`,
      }),
    }),
    requestNetConfig: build.mutation<
      RequestNetConfigApiResponse,
      RequestNetConfigApiArg
    >({
      query: (queryArg) => ({
        url: `/devices/${encodeURIComponent(String(queryArg.serial))}/net-config`,
        method: "POST",
        body: queryArg.netConfigRequest,
      }),
    }),
    listAlarmRules: build.query<
      ListAlarmRulesApiResponse,
      ListAlarmRulesApiArg
    >({
      query: (queryArg) => ({
        url: `/devices/${encodeURIComponent(String(queryArg.serial))}/alarm-rules`,
      }),
    }),
    updateAlarmRules: build.mutation<
      UpdateAlarmRulesApiResponse,
      UpdateAlarmRulesApiArg
    >({
      query: (queryArg) => ({
        url: `/devices/${encodeURIComponent(String(queryArg.serial))}/alarm-rules`,
        method: "PUT",
        body: queryArg.alarmRuleUpdateList,
      }),
    }),
    exportEvents: build.query<ExportEventsApiResponse, ExportEventsApiArg>({
      query: (queryArg) => ({
        url: `/devices/${encodeURIComponent(String(queryArg.serial))}/events/export`,
        params: {
          type: queryArg["type"],
          from: queryArg["from"],
          to: queryArg.to,
          channelKind: queryArg.channelKind,
          channelIndex: queryArg.channelIndex,
          timeZone: queryArg.timeZone,
        },
      }),
    }),
    getCommand: build.query<GetCommandApiResponse, GetCommandApiArg>({
      query: (queryArg) => ({
        url: `/devices/${encodeURIComponent(String(queryArg.serial))}/commands/${encodeURIComponent(String(queryArg.cmdId))}`,
      }),
    }),
    updateMember: build.mutation<UpdateMemberApiResponse, UpdateMemberApiArg>({
      query: (queryArg) => ({
        url: `/devices/${encodeURIComponent(String(queryArg.serial))}/members/${encodeURIComponent(String(queryArg.userId))}`,
        method: "PATCH",
        body: queryArg.memberUpdate,
      }),
    }),
    removeMember: build.mutation<RemoveMemberApiResponse, RemoveMemberApiArg>({
      query: (queryArg) => ({
        url: `/devices/${encodeURIComponent(String(queryArg.serial))}/members/${encodeURIComponent(String(queryArg.userId))}`,
        method: "DELETE",
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type GetAccountApiResponse = /** status 200 Successful response */ User;
export type GetAccountApiArg = void;
export type UpdateAccountApiResponse =
  /** status 200 Successful response */ User;
export type UpdateAccountApiArg = {
  userUpdate: UserUpdate;
};
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type GetHealthApiResponse = /** status 200 Successful response */ Health;
export type GetHealthApiArg = void;
export type ListAlarmsApiResponse =
  /** status 200 Successful response */ EventPage;
export type ListAlarmsApiArg = {
  cursor?: string | null;
  limit?: number;
  serial?: string | null;
  activeOnly?: boolean;
};
export type ListDevicesApiResponse =
  /** status 200 Successful response */ DeviceList;
export type ListDevicesApiArg = void;
export type AcknowledgeAlarmsApiResponse =
  /** status 200 Successful response */ EventList;
export type AcknowledgeAlarmsApiArg = {
  alarmAcknowledgement: AlarmAcknowledgement;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type RegisterPushTokenApiResponse =
  /** status 200 Successful response */ PushStatus;
export type RegisterPushTokenApiArg = {
  pushToken: PushToken;
};
export type UnregisterPushTokenApiResponse = unknown;
export type UnregisterPushTokenApiArg = void;
export type ClaimDeviceApiResponse =
  /** status 200 Successful response */ Device;
export type ClaimDeviceApiArg = {
  deviceClaim: DeviceClaim;
};
export type GetPushStatusApiResponse =
  /** status 200 Successful response */ PushStatus;
export type GetPushStatusApiArg = void;
export type SendTestAlarmApiResponse =
  /** status 200 Successful response */ Delivery;
export type SendTestAlarmApiArg = void;
export type VerifyCodeApiResponse =
  /** status 200 Successful response */ Session;
export type VerifyCodeApiArg = {
  codeVerification: CodeVerification;
};
export type RequestCodeApiResponse = unknown;
export type RequestCodeApiArg = {
  codeRequest: CodeRequest;
};
export type GetDeletionPreviewApiResponse =
  /** status 200 Successful response */ DeletionPreview;
export type GetDeletionPreviewApiArg = void;
export type GetEventApiResponse = /** status 200 Successful response */ Event;
export type GetEventApiArg = {
  eventId: string;
};
export type GetDeviceApiResponse = /** status 200 Successful response */ Device;
export type GetDeviceApiArg = {
  serial: string;
};
export type UpdateDeviceApiResponse =
  /** status 200 Successful response */ Device;
export type UpdateDeviceApiArg = {
  serial: string;
  deviceUpdate: DeviceUpdate;
};
export type RemoveDeviceApiResponse = unknown;
export type RemoveDeviceApiArg = {
  serial: string;
};
export type AcknowledgeAlarmApiResponse =
  /** status 200 Successful response */ Event;
export type AcknowledgeAlarmApiArg = {
  eventId: string;
};
export type GetDeviceStateApiResponse =
  /** status 200 Successful response */ DeviceState;
export type GetDeviceStateApiArg = {
  serial: string;
};
export type ListEventsApiResponse =
  /** status 200 Successful response */ EventPage;
export type ListEventsApiArg = {
  serial: string;
  cursor?: string | null;
  limit?: number;
  type?:
    ("command" | "input" | "output" | "alarm" | "config" | "connection") | null;
  from?: string | null;
  to?: string | null;
  channelKind?: ("in" | "out") | null;
  channelIndex?: number | null;
};
export type ListMembersApiResponse =
  /** status 200 Successful response */ MemberList;
export type ListMembersApiArg = {
  serial: string;
};
export type InviteMemberApiResponse =
  /** status 200 Successful response */ Member;
export type InviteMemberApiArg = {
  serial: string;
  invitation: Invitation;
};
export type GetPairingApiResponse =
  /** status 200 Successful response */ Pairing;
export type GetPairingApiArg = {
  serial: string;
};
export type UpdatePairingApiResponse =
  /** status 200 Successful response */ Pairing;
export type UpdatePairingApiArg = {
  serial: string;
  pairingUpdate: PairingUpdate;
};
export type ListChannelsApiResponse =
  /** status 200 Successful response */ ChannelList;
export type ListChannelsApiArg = {
  serial: string;
};
export type UpdateChannelsApiResponse =
  /** status 200 Successful response */ ChannelList;
export type UpdateChannelsApiArg = {
  serial: string;
  channelUpdateList: ChannelUpdateList;
};
export type CreateCommandApiResponse =
  /** status 200 Successful response */ Command;
export type CreateCommandApiArg = {
  serial: string;
  commandRequest: CommandRequest;
};
export type GetTimelineApiResponse =
  /** status 200 Successful response */ Timeline;
export type GetTimelineApiArg = {
  serial: string;
  channelKind: "in" | "out";
  channelIndex: number;
  range?: "24h" | "7d" | "30d";
};
export type GetTestAlarmApiResponse =
  /** status 200 Successful response */ Delivery;
export type GetTestAlarmApiArg = {
  deliveryId: string;
};
export type GetNetConfigApiResponse =
  /** status 200 Successful response */ NetConfig;
export type GetNetConfigApiArg = {
  serial: string;
};
export type RequestNetConfigApiResponse =
  /** status 200 Successful response */ NetConfig;
export type RequestNetConfigApiArg = {
  serial: string;
  netConfigRequest: NetConfigRequestWrite;
};
export type ListAlarmRulesApiResponse =
  /** status 200 Successful response */ AlarmRuleList;
export type ListAlarmRulesApiArg = {
  serial: string;
};
export type UpdateAlarmRulesApiResponse =
  /** status 200 Successful response */ AlarmRuleList;
export type UpdateAlarmRulesApiArg = {
  serial: string;
  alarmRuleUpdateList: AlarmRuleUpdateList;
};
export type ExportEventsApiResponse =
  /** status 200 Successful response */ Blob;
export type ExportEventsApiArg = {
  serial: string;
  type?:
    ("command" | "input" | "output" | "alarm" | "config" | "connection") | null;
  from?: string | null;
  to?: string | null;
  channelKind?: ("in" | "out") | null;
  channelIndex?: number | null;
  timeZone?: string;
};
export type GetCommandApiResponse =
  /** status 200 Successful response */ Command;
export type GetCommandApiArg = {
  serial: string;
  cmdId: string;
};
export type UpdateMemberApiResponse =
  /** status 200 Successful response */ Member;
export type UpdateMemberApiArg = {
  serial: string;
  userId: string;
  memberUpdate: MemberUpdate;
};
export type RemoveMemberApiResponse = unknown;
export type RemoveMemberApiArg = {
  serial: string;
  userId: string;
};
export type User = {
  id: string;
  email: string;
  displayName: string | null;
  createdAt: string;
};
export type ErrorBody = {
  code: string;
  message: string;
  fields?: {
    [key: string]: string;
  } | null;
};
export type UserUpdate = {
  displayName: string;
};
export type Health = {
  serverTime: string;
  /** Background loops that have stopped. If any, the status is 503. */
  stalled: ("deadlineLoop" | "outbox")[];
};
export type Event = {
  id: string;
  deviceId: string;
  type: "command" | "input" | "output" | "alarm" | "config" | "connection";
  at: string;
  text: string;
  channelKind: ("in" | "out") | null;
  channelIndex: number | null;
  value: boolean | null;
  label: string | null;
  stateText: string | null;
  userId: string | null;
  userName: string | null;
  /** The member whom a config event concerns. */
  memberName: string | null;
  /** `late` is a timeout that the device confirmed later. */
  commandResult: ("pending" | "acked" | "failed" | "timeout" | "late") | null;
  connectionChange:
    ("firstReport" | "offline" | "online" | "restarted" | "reportsLost") | null;
  severity: ("info" | "alarm") | null;
  sound: boolean | null;
  /** The channel's edge, or the last report before an outage. */
  startedAt: string | null;
  clearedAt: string | null;
  ackAt: string | null;
  ackBy: string | null;
  ackByName: string | null;
};
export type EventPage = {
  items: Event[];
  nextCursor: string | null;
};
export type PendingNetConfig = {
  ssid: string;
  requestedAt: string;
};
export type InputAlarm = {
  inputIndex: number;
  at: string;
  isCleared: boolean;
};
export type Command = {
  cmdId: string;
  serial: string;
  userId: string | null;
  userName: string | null;
  outputIndex: number;
  value: boolean;
  state: "pending" | "acked" | "failed" | "timeout";
  sentAt: string;
  ackAt: string | null;
  errorCode: string | null;
};
export type LastOperator = {
  /** Null if the account has been deleted. */
  userId: string | null;
  userName: string | null;
  at: string;
};
export type Device = {
  serial: string;
  inputs: number;
  outputs: number;
  /** Null before the first report; the masks then mean nothing. */
  lastSeenAt: string | null;
  online: boolean;
  stateVersion: number;
  name: string;
  ownerId: string;
  assignedRole: "owner" | "operator" | "viewer";
  effectiveRole: "owner" | "operator" | "viewer";
  mode: "multi" | "wiredPair" | "netPair" | "expansion";
  partnerSerial: string | null;
  /** Item i is the output that partner input i + 1 drives. */
  partnerCrossMap: (number | null)[];
  firmware: string | null;
  netType: ("wifi" | "modem") | null;
  ssid: string | null;
  pendingNetConfig: PendingNetConfig | null;
  supportsWirelessSetup: boolean;
  supportsWiredPair: boolean;
  /** Whether the device has confirmed its current rules and pairing. */
  isConfigConfirmed: boolean;
  activeAlarmCount: number;
  /** Active alarms that nobody has acknowledged. */
  unacknowledgedAlarmCount: number;
  inputAlarms: InputAlarm[];
  pendingCommands: Command[];
  lastOperator: LastOperator | null;
};
export type DeviceList = Device[];
export type EventList = Event[];
export type AlarmAcknowledgement = {
  eventIds: string[];
};
export type PushStatus = {
  /** If false, alarms go by email. */
  isPushServerConfigured: boolean;
  hasPushToken: boolean;
};
export type PushToken = {
  token: string;
  platform: "ios" | "android";
  soundOn: boolean;
};
export type DeviceClaim = {
  serial: string;
  claimCode: string;
  name: string;
};
export type Delivery = {
  deliveryId: string;
  transport: "push" | "email";
  state: "pending" | "sent" | "failed";
};
export type Session = {
  token: string;
  user: User;
};
export type CodeVerification = {
  email: string;
  code: string;
};
export type CodeRequest = {
  email: string;
};
export type DeviceSummary = {
  serial: string;
  name: string;
};
export type DeletionPreview = {
  solelyOwnedDevices: DeviceSummary[];
};
export type DeviceUpdate = {
  name: string;
};
export type DeviceState = {
  serial: string;
  inputs: number;
  outputs: number;
  /** Null before the first report; the masks then mean nothing. */
  lastSeenAt: string | null;
  online: boolean;
  stateVersion: number;
};
export type Member = {
  userId: string;
  email: string;
  displayName: string | null;
  role: "owner" | "operator" | "viewer";
  addedAt: string;
  /** True until the invited address signs in for the first time. */
  isPending: boolean;
};
export type MemberList = Member[];
export type Invitation = {
  email: string;
  role: "operator" | "viewer";
};
export type Pairing = {
  mode: "multi" | "wiredPair" | "netPair" | "expansion";
  partnerSerial: string | null;
  /** Item i is the partner's output that input i + 1 drives. */
  crossMap: (number | null)[];
  /** Item i is the output that the partner's input i + 1 drives. */
  partnerCrossMap: (number | null)[];
  linkLossState: "off" | "hold";
};
export type PairingUpdate = {
  mode: "multi" | "wiredPair" | "netPair" | "expansion";
  partnerSerial?: string | null;
  crossMap?: (number | null)[] | null;
  partnerCrossMap?: (number | null)[] | null;
  linkLossState?: "off" | "hold";
};
export type Channel = {
  kind: "in" | "out";
  index: number;
  label: string;
  onText: string;
  offText: string;
  critical: boolean;
  color: string;
  deviceId: string;
};
export type ChannelList = Channel[];
export type ChannelUpdate = {
  kind: "in" | "out";
  index: number;
  label: string;
  onText: string;
  offText: string;
  critical: boolean;
  color: string;
};
export type ChannelUpdateList = ChannelUpdate[];
export type CommandRequest = {
  cmdId: string;
  outputIndex: number;
  value: boolean;
  expiresAt?: string | null;
};
export type TimelineBucket = {
  onSec: number;
  offlineSec: number;
  noDataSec: number;
};
export type Timeline = {
  start: string;
  end: string;
  onSec: number;
  /** Time without a connection, whether or not the device buffered its changes. */
  offlineSec: number;
  /** Time in which the state is unknown. It counts neither as ON nor as OFF. */
  noDataSec: number;
  /** Changes from OFF to ON. */
  startCount: number;
  /** Equal slices of the range, oldest first. */
  buckets: TimelineBucket[];
  lastChange: Event | null;
};
export type NetConfig = {
  netConfigId: string;
  netType: "wifi" | "modem";
  ssid: string;
  state: "pending" | "confirmed" | "timeout";
  requestedAt: string;
};
export type NetConfigRequest = {
  netType: "wifi" | "modem";
  /** Wi-Fi: 1 to 32 bytes of UTF-8. Modem: the APN. */
  ssid: string;
};
export type NetConfigRequestWrite = {
  netType: "wifi" | "modem";
  /** Wi-Fi: 1 to 32 bytes of UTF-8. Modem: the APN. */
  ssid: string;
  /** Wi-Fi: 8 to 63 characters. Modem: may be empty. */
  password: string;
};
export type AlarmRule = {
  inputIndex: number;
  trigger: "none" | "on" | "off" | "change";
  debounceSec: number;
  severity: "info" | "alarm";
  sound: boolean;
  deviceId: string;
};
export type AlarmRuleList = AlarmRule[];
export type AlarmRuleUpdate = {
  inputIndex: number;
  trigger: "none" | "on" | "off" | "change";
  debounceSec: number;
  severity: "info" | "alarm";
  sound: boolean;
};
export type AlarmRuleUpdateList = AlarmRuleUpdate[];
export type MemberUpdate = {
  role: "owner" | "operator" | "viewer";
};
export const {
  useGetAccountQuery,
  useLazyGetAccountQuery,
  useUpdateAccountMutation,
  useDeleteAccountMutation,
  useGetHealthQuery,
  useLazyGetHealthQuery,
  useListAlarmsQuery,
  useLazyListAlarmsQuery,
  useListDevicesQuery,
  useLazyListDevicesQuery,
  useAcknowledgeAlarmsMutation,
  useSignOutMutation,
  useRegisterPushTokenMutation,
  useUnregisterPushTokenMutation,
  useClaimDeviceMutation,
  useGetPushStatusQuery,
  useLazyGetPushStatusQuery,
  useSendTestAlarmMutation,
  useVerifyCodeMutation,
  useRequestCodeMutation,
  useGetDeletionPreviewQuery,
  useLazyGetDeletionPreviewQuery,
  useGetEventQuery,
  useLazyGetEventQuery,
  useGetDeviceQuery,
  useLazyGetDeviceQuery,
  useUpdateDeviceMutation,
  useRemoveDeviceMutation,
  useAcknowledgeAlarmMutation,
  useGetDeviceStateQuery,
  useLazyGetDeviceStateQuery,
  useListEventsQuery,
  useLazyListEventsQuery,
  useListMembersQuery,
  useLazyListMembersQuery,
  useInviteMemberMutation,
  useGetPairingQuery,
  useLazyGetPairingQuery,
  useUpdatePairingMutation,
  useListChannelsQuery,
  useLazyListChannelsQuery,
  useUpdateChannelsMutation,
  useCreateCommandMutation,
  useGetTimelineQuery,
  useLazyGetTimelineQuery,
  useGetTestAlarmQuery,
  useLazyGetTestAlarmQuery,
  useGetNetConfigQuery,
  useLazyGetNetConfigQuery,
  useRequestNetConfigMutation,
  useListAlarmRulesQuery,
  useLazyListAlarmRulesQuery,
  useUpdateAlarmRulesMutation,
  useExportEventsQuery,
  useLazyExportEventsQuery,
  useGetCommandQuery,
  useLazyGetCommandQuery,
  useUpdateMemberMutation,
  useRemoveMemberMutation,
} = injectedRtkApi;
