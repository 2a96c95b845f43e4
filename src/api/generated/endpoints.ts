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
export type GetAccountApiResponse =
  /** status 200 Successful response */ UserSchema;
export type GetAccountApiArg = void;
export type UpdateAccountApiResponse =
  /** status 200 Successful response */ UserSchema;
export type UpdateAccountApiArg = {
  userUpdate: UserUpdateSchema;
};
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type GetHealthApiResponse =
  /** status 200 Successful response */ HealthSchema;
export type GetHealthApiArg = void;
export type ListAlarmsApiResponse =
  /** status 200 Successful response */ EventPageSchema;
export type ListAlarmsApiArg = {
  cursor?: string | null;
  limit?: number;
  serial?: string | null;
  activeOnly?: boolean;
};
export type ListDevicesApiResponse =
  /** status 200 Successful response */ DeviceListSchema;
export type ListDevicesApiArg = void;
export type AcknowledgeAlarmsApiResponse =
  /** status 200 Successful response */ EventListSchema;
export type AcknowledgeAlarmsApiArg = {
  alarmAcknowledgement: AlarmAcknowledgementSchema;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type RegisterPushTokenApiResponse =
  /** status 200 Successful response */ PushStatusSchema;
export type RegisterPushTokenApiArg = {
  pushToken: PushTokenSchema;
};
export type UnregisterPushTokenApiResponse = unknown;
export type UnregisterPushTokenApiArg = void;
export type ClaimDeviceApiResponse =
  /** status 200 Successful response */ DeviceSchema;
export type ClaimDeviceApiArg = {
  deviceClaim: DeviceClaimSchema;
};
export type GetPushStatusApiResponse =
  /** status 200 Successful response */ PushStatusSchema;
export type GetPushStatusApiArg = void;
export type SendTestAlarmApiResponse =
  /** status 200 Successful response */ DeliverySchema;
export type SendTestAlarmApiArg = void;
export type VerifyCodeApiResponse =
  /** status 200 Successful response */ SessionSchema;
export type VerifyCodeApiArg = {
  codeVerification: CodeVerificationSchema;
};
export type RequestCodeApiResponse = unknown;
export type RequestCodeApiArg = {
  codeRequest: CodeRequestSchema;
};
export type GetDeletionPreviewApiResponse =
  /** status 200 Successful response */ DeletionPreviewSchema;
export type GetDeletionPreviewApiArg = void;
export type GetEventApiResponse =
  /** status 200 Successful response */ EventSchema;
export type GetEventApiArg = {
  eventId: string;
};
export type GetDeviceApiResponse =
  /** status 200 Successful response */ DeviceSchema;
export type GetDeviceApiArg = {
  serial: string;
};
export type UpdateDeviceApiResponse =
  /** status 200 Successful response */ DeviceSchema;
export type UpdateDeviceApiArg = {
  serial: string;
  deviceUpdate: DeviceUpdateSchema;
};
export type RemoveDeviceApiResponse = unknown;
export type RemoveDeviceApiArg = {
  serial: string;
};
export type AcknowledgeAlarmApiResponse =
  /** status 200 Successful response */ EventSchema;
export type AcknowledgeAlarmApiArg = {
  eventId: string;
};
export type GetDeviceStateApiResponse =
  /** status 200 Successful response */ DeviceStateSchema;
export type GetDeviceStateApiArg = {
  serial: string;
};
export type ListEventsApiResponse =
  /** status 200 Successful response */ EventPageSchema;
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
  /** status 200 Successful response */ MemberListSchema;
export type ListMembersApiArg = {
  serial: string;
};
export type InviteMemberApiResponse =
  /** status 200 Successful response */ MemberSchema;
export type InviteMemberApiArg = {
  serial: string;
  invitation: InvitationSchema;
};
export type GetPairingApiResponse =
  /** status 200 Successful response */ PairingSchema;
export type GetPairingApiArg = {
  serial: string;
};
export type UpdatePairingApiResponse =
  /** status 200 Successful response */ PairingSchema;
export type UpdatePairingApiArg = {
  serial: string;
  pairingUpdate: PairingUpdateSchema;
};
export type ListChannelsApiResponse =
  /** status 200 Successful response */ ChannelListSchema;
export type ListChannelsApiArg = {
  serial: string;
};
export type UpdateChannelsApiResponse =
  /** status 200 Successful response */ ChannelListSchema;
export type UpdateChannelsApiArg = {
  serial: string;
  channelUpdateList: ChannelUpdateListSchema;
};
export type CreateCommandApiResponse =
  /** status 200 Successful response */ CommandSchema;
export type CreateCommandApiArg = {
  serial: string;
  commandRequest: CommandRequestSchema;
};
export type GetTimelineApiResponse =
  /** status 200 Successful response */ TimelineSchema;
export type GetTimelineApiArg = {
  serial: string;
  channelKind: "in" | "out";
  channelIndex: number;
  range?: "24h" | "7d" | "30d";
};
export type GetTestAlarmApiResponse =
  /** status 200 Successful response */ DeliverySchema;
export type GetTestAlarmApiArg = {
  deliveryId: string;
};
export type GetNetConfigApiResponse =
  /** status 200 Successful response */ NetConfigSchema;
export type GetNetConfigApiArg = {
  serial: string;
};
export type RequestNetConfigApiResponse =
  /** status 200 Successful response */ NetConfigSchema;
export type RequestNetConfigApiArg = {
  serial: string;
  netConfigRequest: NetConfigRequestSchemaWrite;
};
export type ListAlarmRulesApiResponse =
  /** status 200 Successful response */ AlarmRuleListSchema;
export type ListAlarmRulesApiArg = {
  serial: string;
};
export type UpdateAlarmRulesApiResponse =
  /** status 200 Successful response */ AlarmRuleListSchema;
export type UpdateAlarmRulesApiArg = {
  serial: string;
  alarmRuleUpdateList: AlarmRuleUpdateListSchema;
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
  /** status 200 Successful response */ CommandSchema;
export type GetCommandApiArg = {
  serial: string;
  cmdId: string;
};
export type UpdateMemberApiResponse =
  /** status 200 Successful response */ MemberSchema;
export type UpdateMemberApiArg = {
  serial: string;
  userId: string;
  memberUpdate: MemberUpdateSchema;
};
export type RemoveMemberApiResponse = unknown;
export type RemoveMemberApiArg = {
  serial: string;
  userId: string;
};
export type UserSchema = {
  id: string;
  email: string;
  displayName: string | null;
  createdAt: string;
};
export type ErrorSchema = {
  code: string;
  message: string;
  fields?: {
    [key: string]: string;
  } | null;
};
export type UserUpdateSchema = {
  displayName: string;
};
export type HealthSchema = {
  serverTime: string;
  /** Background loops that have stopped. If any, the status is 503. */
  stalled: ("deadlineLoop" | "outbox")[];
};
export type EventSchema = {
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
export type EventPageSchema = {
  items: EventSchema[];
  nextCursor: string | null;
};
export type PendingNetConfigSchema = {
  ssid: string;
  requestedAt: string;
};
export type InputAlarmSchema = {
  inputIndex: number;
  at: string;
  isCleared: boolean;
};
export type CommandSchema = {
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
export type LastOperatorSchema = {
  /** Null if the account has been deleted. */
  userId: string | null;
  userName: string | null;
  at: string;
};
export type DeviceSchema = {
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
  pendingNetConfig: PendingNetConfigSchema | null;
  supportsWirelessSetup: boolean;
  supportsWiredPair: boolean;
  /** Whether the device has confirmed its current rules and pairing. */
  isConfigConfirmed: boolean;
  activeAlarmCount: number;
  /** Active alarms that nobody has acknowledged. */
  unacknowledgedAlarmCount: number;
  inputAlarms: InputAlarmSchema[];
  pendingCommands: CommandSchema[];
  lastOperator: LastOperatorSchema | null;
};
export type DeviceListSchema = DeviceSchema[];
export type EventListSchema = EventSchema[];
export type AlarmAcknowledgementSchema = {
  eventIds: string[];
};
export type PushStatusSchema = {
  /** If false, alarms go by email. */
  isPushServerConfigured: boolean;
  hasPushToken: boolean;
};
export type PushTokenSchema = {
  token: string;
  platform: "ios" | "android";
  soundOn: boolean;
};
export type DeviceClaimSchema = {
  serial: string;
  claimCode: string;
  name: string;
};
export type DeliverySchema = {
  deliveryId: string;
  transport: "push" | "email";
  state: "pending" | "sent" | "failed";
};
export type SessionSchema = {
  token: string;
  user: UserSchema;
};
export type CodeVerificationSchema = {
  email: string;
  code: string;
};
export type CodeRequestSchema = {
  email: string;
};
export type DeviceSummarySchema = {
  serial: string;
  name: string;
};
export type DeletionPreviewSchema = {
  solelyOwnedDevices: DeviceSummarySchema[];
};
export type DeviceUpdateSchema = {
  name: string;
};
export type DeviceStateSchema = {
  serial: string;
  inputs: number;
  outputs: number;
  /** Null before the first report; the masks then mean nothing. */
  lastSeenAt: string | null;
  online: boolean;
  stateVersion: number;
};
export type MemberSchema = {
  userId: string;
  email: string;
  displayName: string | null;
  role: "owner" | "operator" | "viewer";
  addedAt: string;
  /** True until the invited address signs in for the first time. */
  isPending: boolean;
};
export type MemberListSchema = MemberSchema[];
export type InvitationSchema = {
  email: string;
  role: "operator" | "viewer";
};
export type PairingSchema = {
  mode: "multi" | "wiredPair" | "netPair" | "expansion";
  partnerSerial: string | null;
  /** Item i is the partner's output that input i + 1 drives. */
  crossMap: (number | null)[];
  /** Item i is the output that the partner's input i + 1 drives. */
  partnerCrossMap: (number | null)[];
  linkLossState: "off" | "hold";
};
export type PairingUpdateSchema = {
  mode: "multi" | "wiredPair" | "netPair" | "expansion";
  partnerSerial?: string | null;
  crossMap?: (number | null)[] | null;
  partnerCrossMap?: (number | null)[] | null;
  linkLossState?: "off" | "hold";
};
export type ChannelSchema = {
  kind: "in" | "out";
  index: number;
  label: string;
  onText: string;
  offText: string;
  critical: boolean;
  color: string;
  deviceId: string;
};
export type ChannelListSchema = ChannelSchema[];
export type ChannelUpdateSchema = {
  kind: "in" | "out";
  index: number;
  label: string;
  onText: string;
  offText: string;
  critical: boolean;
  color: string;
};
export type ChannelUpdateListSchema = ChannelUpdateSchema[];
export type CommandRequestSchema = {
  cmdId: string;
  outputIndex: number;
  value: boolean;
  expiresAt?: string | null;
};
export type TimelineBucketSchema = {
  onSec: number;
  offlineSec: number;
  noDataSec: number;
};
export type TimelineSchema = {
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
  buckets: TimelineBucketSchema[];
  lastChange: EventSchema | null;
};
export type NetConfigSchema = {
  netConfigId: string;
  netType: "wifi" | "modem";
  ssid: string;
  state: "pending" | "confirmed" | "timeout";
  requestedAt: string;
};
export type NetConfigRequestSchema = {
  netType: "wifi" | "modem";
  /** Wi-Fi: 1 to 32 bytes of UTF-8. Modem: the APN. */
  ssid: string;
};
export type NetConfigRequestSchemaWrite = {
  netType: "wifi" | "modem";
  /** Wi-Fi: 1 to 32 bytes of UTF-8. Modem: the APN. */
  ssid: string;
  /** Wi-Fi: 8 to 63 characters. Modem: may be empty. */
  password: string;
};
export type AlarmRuleSchema = {
  inputIndex: number;
  trigger: "none" | "on" | "off" | "change";
  debounceSec: number;
  severity: "info" | "alarm";
  sound: boolean;
  deviceId: string;
};
export type AlarmRuleListSchema = AlarmRuleSchema[];
export type AlarmRuleUpdateSchema = {
  inputIndex: number;
  trigger: "none" | "on" | "off" | "change";
  debounceSec: number;
  severity: "info" | "alarm";
  sound: boolean;
};
export type AlarmRuleUpdateListSchema = AlarmRuleUpdateSchema[];
export type MemberUpdateSchema = {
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
