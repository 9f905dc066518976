export type ClientOptions = {
  baseURL: `${string}://${string}` | (string & {});
};
/**
 * Board
 */
export type Board = {
  group: GroupPublic;
  round: RoundPublic;
  /**
   * Members
   */
  members: Array<MemberPublic>;
  /**
   * Parts
   */
  parts: Array<PartPublic>;
};
/**
 * Book
 */
export type Book = 'cevsen' | 'quran' | 'hizb';
/**
 * CodePreview
 *
 * `type` names the one of `group` and `liveSession` that is set.
 */
export type CodePreview = {
  /**
   * Type
   */
  type: 'group' | 'liveSession';
  /**
   * Code
   */
  code: string;
  group: GroupPreview | null;
  liveSession: LiveSessionPreview | null;
};
/**
 * CompletedRound
 */
export type CompletedRound = {
  /**
   * Id
   */
  id: string;
  /**
   * Number
   */
  number: number;
  /**
   * Startedat
   */
  startedAt: string;
  /**
   * Completedat
   */
  completedAt: string;
  /**
   * Readercount
   *
   * Includes former members, unless they were deleted.
   */
  readerCount: number;
  /**
   * Readers
   */
  readers: Array<RoundReader>;
};
/**
 * CounterPublic
 */
export type CounterPublic = {
  /**
   * Passageid
   */
  passageId: string;
  /**
   * Count
   */
  count: number;
  /**
   * Target
   */
  target: number;
};
/**
 * CounterUpdate
 */
export type CounterUpdate = {
  /**
   * Count
   */
  count: number;
  /**
   * Target
   */
  target: number;
};
/**
 * DayStatus
 */
export type DayStatus = 'due' | 'read' | 'missed';
/**
 * DiscoverGroup
 */
export type DiscoverGroup = {
  /**
   * Id
   */
  id: string;
  /**
   * Name
   */
  name: string;
  book: Book;
  /**
   * Membercount
   */
  memberCount: number;
  /**
   * Openpartcount
   */
  openPartCount: number;
  /**
   * Ismember
   */
  isMember: boolean;
};
/**
 * DiscoverPage
 */
export type DiscoverPage = {
  /**
   * Items
   */
  items: Array<DiscoverGroup>;
  /**
   * Nextcursor
   */
  nextCursor: string | null;
};
/**
 * DistributionMode
 */
export type DistributionMode = 'equal' | 'turn' | 'open' | 'perMember';
/**
 * ErrorResponse
 */
export type ErrorResponse = {
  /**
   * Code
   */
  code: string;
  /**
   * Detail
   */
  detail: string;
};
/**
 * GroupCreate
 */
export type GroupCreate = {
  /**
   * Hizbplandays
   */
  hizbPlanDays?: 7 | 15 | 32 | null;
  /**
   * Hizbstartdate
   */
  hizbStartDate?: string | null;
  /**
   * Name
   */
  name: string;
  book: Book;
  mode: DistributionMode;
  /**
   * Ispublic
   */
  isPublic: boolean;
  /**
   * Expectedmembers
   */
  expectedMembers?: number | null;
  /**
   * Idempotencykey
   *
   * A repeat with the same key returns the same group.
   */
  idempotencyKey?: string;
};
/**
 * GroupPreview
 *
 * What a non-member may see: no names and no invite code.
 */
export type GroupPreview = {
  /**
   * Id
   */
  id: string;
  /**
   * Name
   */
  name: string;
  book: Book;
  mode: DistributionMode;
  /**
   * Ispublic
   */
  isPublic: boolean;
  /**
   * Membercount
   */
  memberCount: number;
  /**
   * Roundnumber
   */
  roundNumber: number;
  /**
   * Partcount
   */
  partCount: number;
  /**
   * Openpartcount
   */
  openPartCount: number;
  /**
   * Readcount
   */
  readCount: number;
  /**
   * Ismember
   */
  isMember: boolean;
};
/**
 * GroupPublic
 */
export type GroupPublic = {
  /**
   * Id
   */
  id: string;
  /**
   * Name
   */
  name: string;
  book: Book;
  mode: DistributionMode;
  /**
   * Ispublic
   */
  isPublic: boolean;
  /**
   * Invitecode
   */
  inviteCode: string;
  /**
   * Adminid
   */
  adminId: string;
  /**
   * Expectedmembers
   */
  expectedMembers: number | null;
  /**
   * Currentroundid
   */
  currentRoundId: string;
  /**
   * Createdat
   */
  createdAt: string;
  /**
   * Inviteurl
   */
  readonly inviteUrl: string;
};
/**
 * GroupSummary
 *
 * A group with its current round's counts and the caller's parts or Hizb plan.
 */
export type GroupSummary = {
  /**
   * Id
   */
  id: string;
  /**
   * Name
   */
  name: string;
  book: Book;
  mode: DistributionMode;
  /**
   * Ispublic
   */
  isPublic: boolean;
  /**
   * Invitecode
   */
  inviteCode: string;
  /**
   * Adminid
   */
  adminId: string;
  /**
   * Expectedmembers
   */
  expectedMembers: number | null;
  /**
   * Currentroundid
   */
  currentRoundId: string;
  /**
   * Createdat
   */
  createdAt: string;
  /**
   * Membercount
   */
  memberCount: number;
  /**
   * Roundnumber
   */
  roundNumber: number;
  roundStatus: RoundStatus;
  /**
   * Partcount
   */
  partCount: number;
  /**
   * Claimedcount
   */
  claimedCount: number;
  /**
   * Readcount
   */
  readCount: number;
  /**
   * Myclaimedindexes
   */
  myClaimedIndexes: Array<number>;
  /**
   * Myreadcount
   */
  myReadCount: number;
  /**
   * Hizbplandays
   */
  hizbPlanDays: 7 | 15 | 32 | null;
  /**
   * Hizbstartdate
   */
  hizbStartDate: string | null;
  /**
   * Inviteurl
   */
  readonly inviteUrl: string;
};
/**
 * GroupUpdate
 *
 * An absent or null field keeps its value.
 */
export type GroupUpdate = {
  /**
   * Name
   */
  name?: string | null;
  /**
   * Ispublic
   */
  isPublic?: boolean | null;
  /**
   * Adminid
   */
  adminId?: string | null;
};
/**
 * Health
 */
export type Health = {
  /**
   * Status
   */
  status: 'ok';
};
/**
 * HistoryMember
 */
export type HistoryMember = {
  /**
   * Userid
   */
  userId: string;
  /**
   * Displayname
   */
  displayName: string;
  /**
   * Turnorder
   */
  turnOrder: number;
};
/**
 * HizbMarkPublic
 */
export type HizbMarkPublic = {
  /**
   * Date
   */
  date: string;
  /**
   * Dayindex
   */
  dayIndex: number;
  /**
   * Plandays
   */
  planDays: 7 | 15 | 32;
  status: DayStatus;
};
/**
 * HizbMarkUpdate
 */
export type HizbMarkUpdate = {
  /**
   * Plandays
   *
   * The length of the plan that the date belongs to.
   */
  planDays: 7 | 15 | 32;
  /**
   * Readat
   *
   * Null undoes the mark.
   */
  readAt: string | null;
};
/**
 * HizbPlan
 */
export type HizbPlan = {
  /**
   * Plandays
   */
  planDays: 7 | 15 | 32;
  /**
   * Startdate
   */
  startDate: string;
};
/**
 * HizbPlanChange
 */
export type HizbPlanChange = {
  /**
   * The plan that the caller last saw.
   */
  previousPlan: HizbPlan;
  plan: HizbPlan;
};
/**
 * HizbProgressPublic
 */
export type HizbProgressPublic = {
  /**
   * Plandays
   */
  planDays: 7 | 15 | 32;
  /**
   * Startdate
   */
  startDate: string;
  /**
   * Groupid
   */
  groupId: string;
  /**
   * Marks
   *
   * Read days, and days before startDate that an earlier plan missed.
   */
  marks: Array<HizbMarkPublic>;
};
/**
 * Language
 */
export type Language = 'tr' | 'en' | 'nl';
/**
 * LiveSessionCreate
 *
 * The page id names the book.
 */
export type LiveSessionCreate = {
  /**
   * Page
   */
  page: string;
};
/**
 * LiveSessionPreview
 */
export type LiveSessionPreview = {
  /**
   * Code
   */
  code: string;
  book: Book;
};
/**
 * LiveSessionPublic
 */
export type LiveSessionPublic = {
  /**
   * Code
   */
  code: string;
  book: Book;
  /**
   * Page
   */
  page: string;
  /**
   * Audioon
   */
  audioOn: boolean;
  /**
   * Startedat
   */
  startedAt: string;
  /**
   * Url
   */
  readonly url: string;
};
/**
 * MemberPublic
 */
export type MemberPublic = {
  /**
   * Userid
   */
  userId: string;
  /**
   * Displayname
   */
  displayName: string;
  /**
   * Turnorder
   *
   * Join order from 1; stable when other members leave.
   */
  turnOrder: number;
  /**
   * Joinedat
   */
  joinedAt: string;
  /**
   * Hizbplandays
   */
  hizbPlanDays: 7 | 15 | 32 | null;
  /**
   * Hizbstartdate
   */
  hizbStartDate: string | null;
  /**
   * Hizbreaddates
   *
   * The current plan's read days, from 34 days before today in UTC, ascending.
   */
  hizbReadDates: Array<string>;
};
/**
 * MembershipCreate
 */
export type MembershipCreate = {
  /**
   * Hizbplandays
   */
  hizbPlanDays?: 7 | 15 | 32 | null;
  /**
   * Hizbstartdate
   */
  hizbStartDate?: string | null;
  /**
   * Invitecode
   */
  inviteCode?: string | null;
  /**
   * Groupid
   */
  groupId?: string | null;
};
/**
 * PartPublic
 */
export type PartPublic = {
  /**
   * Id
   */
  id: string;
  /**
   * Roundid
   */
  roundId: string;
  /**
   * Index
   */
  index: number;
  state: PartState;
  /**
   * Claimedby
   */
  claimedBy: string | null;
  /**
   * Claimedat
   */
  claimedAt: string | null;
  /**
   * Readat
   */
  readAt: string | null;
  /**
   * Viaprint
   */
  viaPrint: boolean;
  /**
   * Version
   */
  version: number;
};
/**
 * PartReadMark
 */
export type PartReadMark = {
  /**
   * Version
   */
  version: number;
  /**
   * Viaprint
   */
  viaPrint: boolean;
  /**
   * Readat
   */
  readAt: string;
};
/**
 * PartReference
 */
export type PartReference = {
  /**
   * Version
   */
  version: number;
  /**
   * Id
   */
  id: string;
};
/**
 * PartState
 */
export type PartState = 'open' | 'claimed' | 'read';
/**
 * PartVersion
 *
 * The version of the part that the caller last saw.
 */
export type PartVersion = {
  /**
   * Version
   */
  version: number;
};
/**
 * PartsClaim
 */
export type PartsClaim = {
  /**
   * Parts
   */
  parts: Array<PartReference>;
};
/**
 * PlanCreate
 */
export type PlanCreate = {
  /**
   * Id
   */
  id: string;
  /**
   * Book
   */
  book: 'cevsen' | 'quran';
  /**
   * Days
   */
  days: number;
  /**
   * Startdate
   */
  startDate: string;
  /**
   * Segments
   */
  segments: Array<Segment>;
};
/**
 * PlanPublic
 */
export type PlanPublic = {
  /**
   * Id
   */
  id: string;
  /**
   * Book
   */
  book: 'cevsen' | 'quran';
  /**
   * Days
   */
  days: number;
  /**
   * Startdate
   */
  startDate: string;
  /**
   * Segments
   */
  segments: Array<SegmentPublic>;
};
/**
 * PositionPublic
 */
export type PositionPublic = {
  book: Book;
  /**
   * Refid
   */
  refId: string;
  /**
   * Updatedat
   */
  updatedAt: string;
};
/**
 * PositionUpdate
 */
export type PositionUpdate = {
  /**
   * Refid
   */
  refId: string;
  /**
   * Updatedat
   */
  updatedAt: string;
};
/**
 * ReportCreate
 */
export type ReportCreate = {
  /**
   * Groupid
   */
  groupId: string;
  /**
   * Userid
   *
   * The reported member, if any.
   */
  userId?: string | null;
  reason: ReportReason;
  /**
   * Comment
   */
  comment?: string;
};
/**
 * ReportReason
 */
export type ReportReason = 'offensive' | 'spam' | 'harassment' | 'other';
/**
 * RoundCreate
 */
export type RoundCreate = {
  /**
   * Currentroundid
   */
  currentRoundId: string;
};
/**
 * RoundHistoryPage
 */
export type RoundHistoryPage = {
  /**
   * Groupname
   */
  groupName: string;
  book: Book;
  /**
   * Completedcount
   */
  completedCount: number;
  /**
   * Items
   */
  items: Array<CompletedRound>;
  /**
   * Nextcursor
   */
  nextCursor: number | null;
};
/**
 * RoundPublic
 */
export type RoundPublic = {
  /**
   * Id
   */
  id: string;
  /**
   * Groupid
   */
  groupId: string;
  /**
   * Number
   */
  number: number;
  status: RoundStatus;
  /**
   * Startedat
   */
  startedAt: string;
  /**
   * Completedat
   */
  completedAt: string | null;
};
/**
 * RoundReader
 */
export type RoundReader = {
  /**
   * Null for all who have left the group.
   */
  member: HistoryMember | null;
  /**
   * Indexes
   */
  indexes: Array<number>;
};
/**
 * RoundStatus
 */
export type RoundStatus = 'active' | 'complete';
/**
 * Segment
 */
export type Segment = {
  /**
   * Day
   */
  day: number;
  /**
   * From
   */
  from: string;
  /**
   * To
   */
  to: string;
};
/**
 * SegmentMarkUpdate
 */
export type SegmentMarkUpdate = {
  /**
   * Isread
   */
  isRead: boolean;
};
/**
 * SegmentPublic
 */
export type SegmentPublic = {
  /**
   * Day
   */
  day: number;
  /**
   * From
   */
  from: string;
  /**
   * To
   */
  to: string;
  status: DayStatus;
};
/**
 * TokenCreate
 */
export type TokenCreate = {
  /**
   * Recoverycode
   */
  recoveryCode: string;
};
/**
 * TokenPublic
 */
export type TokenPublic = {
  /**
   * Token
   */
  token: string;
  user: UserPublic;
};
/**
 * UserCreate
 */
export type UserCreate = {
  /**
   * Id
   */
  id: string;
  /**
   * Recoverycode
   */
  recoveryCode: string;
  /**
   * Displayname
   */
  displayName?: string | null;
  language: Language;
};
/**
 * UserExport
 */
export type UserExport = {
  /**
   * Exportedat
   */
  exportedAt: string;
  user: UserPublic;
  /**
   * Memberships
   */
  memberships: Array<{
    [key: string]: unknown;
  }>;
  /**
   * Parts
   */
  parts: Array<{
    [key: string]: unknown;
  }>;
  /**
   * Hizbprogress
   */
  hizbProgress: Array<{
    [key: string]: unknown;
  }>;
  /**
   * Soloplans
   */
  soloPlans: Array<{
    [key: string]: unknown;
  }>;
  /**
   * Soloplansegments
   */
  soloPlanSegments: Array<{
    [key: string]: unknown;
  }>;
  /**
   * Positions
   */
  positions: Array<{
    [key: string]: unknown;
  }>;
  /**
   * Counters
   */
  counters: Array<{
    [key: string]: unknown;
  }>;
  /**
   * Livesessions
   */
  liveSessions: Array<{
    [key: string]: unknown;
  }>;
};
/**
 * UserPublic
 */
export type UserPublic = {
  /**
   * Id
   */
  id: string;
  /**
   * Displayname
   */
  displayName: string;
  language: Language;
  /**
   * Createdat
   */
  createdAt: string;
};
/**
 * UserUpdate
 *
 * An absent or null field keeps its value. An empty `displayName` clears the name.
 */
export type UserUpdate = {
  /**
   * Displayname
   */
  displayName?: string | null;
  language?: Language | null;
};
/**
 * Board
 */
export type BoardWritable = {
  group: GroupPublicWritable;
  round: RoundPublic;
  /**
   * Members
   */
  members: Array<MemberPublic>;
  /**
   * Parts
   */
  parts: Array<PartPublic>;
};
/**
 * GroupPublic
 */
export type GroupPublicWritable = {
  /**
   * Id
   */
  id: string;
  /**
   * Name
   */
  name: string;
  book: Book;
  mode: DistributionMode;
  /**
   * Ispublic
   */
  isPublic: boolean;
  /**
   * Invitecode
   */
  inviteCode: string;
  /**
   * Adminid
   */
  adminId: string;
  /**
   * Expectedmembers
   */
  expectedMembers: number | null;
  /**
   * Currentroundid
   */
  currentRoundId: string;
  /**
   * Createdat
   */
  createdAt: string;
};
/**
 * GroupSummary
 *
 * A group with its current round's counts and the caller's parts or Hizb plan.
 */
export type GroupSummaryWritable = {
  /**
   * Id
   */
  id: string;
  /**
   * Name
   */
  name: string;
  book: Book;
  mode: DistributionMode;
  /**
   * Ispublic
   */
  isPublic: boolean;
  /**
   * Invitecode
   */
  inviteCode: string;
  /**
   * Adminid
   */
  adminId: string;
  /**
   * Expectedmembers
   */
  expectedMembers: number | null;
  /**
   * Currentroundid
   */
  currentRoundId: string;
  /**
   * Createdat
   */
  createdAt: string;
  /**
   * Membercount
   */
  memberCount: number;
  /**
   * Roundnumber
   */
  roundNumber: number;
  roundStatus: RoundStatus;
  /**
   * Partcount
   */
  partCount: number;
  /**
   * Claimedcount
   */
  claimedCount: number;
  /**
   * Readcount
   */
  readCount: number;
  /**
   * Myclaimedindexes
   */
  myClaimedIndexes: Array<number>;
  /**
   * Myreadcount
   */
  myReadCount: number;
  /**
   * Hizbplandays
   */
  hizbPlanDays: 7 | 15 | 32 | null;
  /**
   * Hizbstartdate
   */
  hizbStartDate: string | null;
};
/**
 * LiveSessionPublic
 */
export type LiveSessionPublicWritable = {
  /**
   * Code
   */
  code: string;
  book: Book;
  /**
   * Page
   */
  page: string;
  /**
   * Audioon
   */
  audioOn: boolean;
  /**
   * Startedat
   */
  startedAt: string;
};
export type GetBoardData = {
  body?: never;
  path: {
    /**
     * Groupid
     */
    groupId: string;
  };
  query?: never;
  url: '/api/groups/{groupId}/board';
};
export type GetBoardErrors = {
  /**
   * Typed error
   */
  '4XX': ErrorResponse;
};
export type GetBoardError = GetBoardErrors[keyof GetBoardErrors];
export type GetBoardResponses = {
  /**
   * Successful Response
   */
  200: Board;
};
export type GetBoardResponse = GetBoardResponses[keyof GetBoardResponses];
export type ListCompletedRoundsData = {
  body?: never;
  path: {
    /**
     * Groupid
     */
    groupId: string;
  };
  query?: {
    /**
     * Cursor
     */
    cursor?: number | null;
  };
  url: '/api/groups/{groupId}/rounds';
};
export type ListCompletedRoundsErrors = {
  /**
   * Typed error
   */
  '4XX': ErrorResponse;
};
export type ListCompletedRoundsError = ListCompletedRoundsErrors[keyof ListCompletedRoundsErrors];
export type ListCompletedRoundsResponses = {
  /**
   * Successful Response
   */
  200: RoundHistoryPage;
};
export type ListCompletedRoundsResponse =
  ListCompletedRoundsResponses[keyof ListCompletedRoundsResponses];
export type CreateRoundData = {
  body: RoundCreate;
  path: {
    /**
     * Groupid
     */
    groupId: string;
  };
  query?: never;
  url: '/api/groups/{groupId}/rounds';
};
export type CreateRoundErrors = {
  /**
   * Typed error
   */
  '4XX': ErrorResponse;
};
export type CreateRoundError = CreateRoundErrors[keyof CreateRoundErrors];
export type CreateRoundResponses = {
  /**
   * Successful Response
   */
  201: Board;
};
export type CreateRoundResponse = CreateRoundResponses[keyof CreateRoundResponses];
export type RedistributeRoundData = {
  body?: never;
  path: {
    /**
     * Roundid
     */
    roundId: string;
  };
  query?: never;
  url: '/api/rounds/{roundId}/redistribute';
};
export type RedistributeRoundErrors = {
  /**
   * Typed error
   */
  '4XX': ErrorResponse;
};
export type RedistributeRoundError = RedistributeRoundErrors[keyof RedistributeRoundErrors];
export type RedistributeRoundResponses = {
  /**
   * Successful Response
   */
  200: Board;
};
export type RedistributeRoundResponse =
  RedistributeRoundResponses[keyof RedistributeRoundResponses];
export type ClaimPartsData = {
  body: PartsClaim;
  path: {
    /**
     * Roundid
     */
    roundId: string;
  };
  query?: never;
  url: '/api/rounds/{roundId}/claims';
};
export type ClaimPartsErrors = {
  /**
   * Typed error
   */
  '4XX': ErrorResponse;
};
export type ClaimPartsError = ClaimPartsErrors[keyof ClaimPartsErrors];
export type ClaimPartsResponses = {
  /**
   * Response Claimparts
   *
   * Successful Response
   */
  200: Array<PartPublic>;
};
export type ClaimPartsResponse = ClaimPartsResponses[keyof ClaimPartsResponses];
export type ClaimPartData = {
  body: PartVersion;
  path: {
    /**
     * Partid
     */
    partId: string;
  };
  query?: never;
  url: '/api/parts/{partId}/claim';
};
export type ClaimPartErrors = {
  /**
   * Typed error
   */
  '4XX': ErrorResponse;
};
export type ClaimPartError = ClaimPartErrors[keyof ClaimPartErrors];
export type ClaimPartResponses = {
  /**
   * Successful Response
   */
  200: PartPublic;
};
export type ClaimPartResponse = ClaimPartResponses[keyof ClaimPartResponses];
export type ReleasePartData = {
  body: PartVersion;
  path: {
    /**
     * Partid
     */
    partId: string;
  };
  query?: never;
  url: '/api/parts/{partId}/release';
};
export type ReleasePartErrors = {
  /**
   * Typed error
   */
  '4XX': ErrorResponse;
};
export type ReleasePartError = ReleasePartErrors[keyof ReleasePartErrors];
export type ReleasePartResponses = {
  /**
   * Successful Response
   */
  200: PartPublic;
};
export type ReleasePartResponse = ReleasePartResponses[keyof ReleasePartResponses];
export type MarkPartReadData = {
  body: PartReadMark;
  path: {
    /**
     * Partid
     */
    partId: string;
  };
  query?: never;
  url: '/api/parts/{partId}/read';
};
export type MarkPartReadErrors = {
  /**
   * Typed error
   */
  '4XX': ErrorResponse;
};
export type MarkPartReadError = MarkPartReadErrors[keyof MarkPartReadErrors];
export type MarkPartReadResponses = {
  /**
   * Successful Response
   */
  200: PartPublic;
};
export type MarkPartReadResponse = MarkPartReadResponses[keyof MarkPartReadResponses];
export type UndoPartReadData = {
  body: PartVersion;
  path: {
    /**
     * Partid
     */
    partId: string;
  };
  query?: never;
  url: '/api/parts/{partId}/undo';
};
export type UndoPartReadErrors = {
  /**
   * Typed error
   */
  '4XX': ErrorResponse;
};
export type UndoPartReadError = UndoPartReadErrors[keyof UndoPartReadErrors];
export type UndoPartReadResponses = {
  /**
   * Successful Response
   */
  200: PartPublic;
};
export type UndoPartReadResponse = UndoPartReadResponses[keyof UndoPartReadResponses];
export type ListGroupsData = {
  body?: never;
  path?: never;
  query?: never;
  url: '/api/groups';
};
export type ListGroupsErrors = {
  /**
   * Typed error
   */
  '4XX': ErrorResponse;
};
export type ListGroupsError = ListGroupsErrors[keyof ListGroupsErrors];
export type ListGroupsResponses = {
  /**
   * Response Listgroups
   *
   * Successful Response
   */
  200: Array<GroupSummary>;
};
export type ListGroupsResponse = ListGroupsResponses[keyof ListGroupsResponses];
export type CreateGroupData = {
  body: GroupCreate;
  path?: never;
  query?: never;
  url: '/api/groups';
};
export type CreateGroupErrors = {
  /**
   * Typed error
   */
  '4XX': ErrorResponse;
};
export type CreateGroupError = CreateGroupErrors[keyof CreateGroupErrors];
export type CreateGroupResponses = {
  /**
   * Successful Response
   */
  201: GroupPublic;
};
export type CreateGroupResponse = CreateGroupResponses[keyof CreateGroupResponses];
export type UpdateGroupData = {
  body: GroupUpdate;
  path: {
    /**
     * Groupid
     */
    groupId: string;
  };
  query?: never;
  url: '/api/groups/{groupId}';
};
export type UpdateGroupErrors = {
  /**
   * Typed error
   */
  '4XX': ErrorResponse;
};
export type UpdateGroupError = UpdateGroupErrors[keyof UpdateGroupErrors];
export type UpdateGroupResponses = {
  /**
   * Successful Response
   */
  200: GroupPublic;
};
export type UpdateGroupResponse = UpdateGroupResponses[keyof UpdateGroupResponses];
export type ReplaceInviteCodeData = {
  body?: never;
  path: {
    /**
     * Groupid
     */
    groupId: string;
  };
  query?: never;
  url: '/api/groups/{groupId}/invite-code';
};
export type ReplaceInviteCodeErrors = {
  /**
   * Typed error
   */
  '4XX': ErrorResponse;
};
export type ReplaceInviteCodeError = ReplaceInviteCodeErrors[keyof ReplaceInviteCodeErrors];
export type ReplaceInviteCodeResponses = {
  /**
   * Successful Response
   */
  200: GroupPublic;
};
export type ReplaceInviteCodeResponse =
  ReplaceInviteCodeResponses[keyof ReplaceInviteCodeResponses];
export type GetGroupPreviewData = {
  body?: never;
  path: {
    /**
     * Groupid
     */
    groupId: string;
  };
  query?: never;
  url: '/api/groups/{groupId}/preview';
};
export type GetGroupPreviewErrors = {
  /**
   * Typed error
   */
  '4XX': ErrorResponse;
};
export type GetGroupPreviewError = GetGroupPreviewErrors[keyof GetGroupPreviewErrors];
export type GetGroupPreviewResponses = {
  /**
   * Successful Response
   */
  200: GroupPreview;
};
export type GetGroupPreviewResponse = GetGroupPreviewResponses[keyof GetGroupPreviewResponses];
export type CreateMembershipData = {
  body: MembershipCreate;
  path?: never;
  query?: never;
  url: '/api/memberships';
};
export type CreateMembershipErrors = {
  /**
   * Typed error
   */
  '4XX': ErrorResponse;
};
export type CreateMembershipError = CreateMembershipErrors[keyof CreateMembershipErrors];
export type CreateMembershipResponses = {
  /**
   * Successful Response
   */
  201: GroupPublic;
};
export type CreateMembershipResponse = CreateMembershipResponses[keyof CreateMembershipResponses];
export type DeleteMembershipData = {
  body?: never;
  path: {
    /**
     * Groupid
     */
    groupId: string;
    /**
     * Userid
     */
    userId: string;
  };
  query?: never;
  url: '/api/groups/{groupId}/members/{userId}';
};
export type DeleteMembershipErrors = {
  /**
   * Typed error
   */
  '4XX': ErrorResponse;
};
export type DeleteMembershipError = DeleteMembershipErrors[keyof DeleteMembershipErrors];
export type DeleteMembershipResponses = {
  /**
   * Successful Response
   */
  204: void;
};
export type DeleteMembershipResponse = DeleteMembershipResponses[keyof DeleteMembershipResponses];
export type CreateUserData = {
  body: UserCreate;
  path?: never;
  query?: never;
  url: '/api/users';
};
export type CreateUserErrors = {
  /**
   * Typed error
   */
  '4XX': ErrorResponse;
};
export type CreateUserError = CreateUserErrors[keyof CreateUserErrors];
export type CreateUserResponses = {
  /**
   * Successful Response
   */
  201: TokenPublic;
};
export type CreateUserResponse = CreateUserResponses[keyof CreateUserResponses];
export type CreateTokenData = {
  body: TokenCreate;
  path?: never;
  query?: never;
  url: '/api/tokens';
};
export type CreateTokenErrors = {
  /**
   * Typed error
   */
  '4XX': ErrorResponse;
};
export type CreateTokenError = CreateTokenErrors[keyof CreateTokenErrors];
export type CreateTokenResponses = {
  /**
   * Successful Response
   */
  200: TokenPublic;
};
export type CreateTokenResponse = CreateTokenResponses[keyof CreateTokenResponses];
export type DeleteCurrentUserData = {
  body?: never;
  path?: never;
  query?: never;
  url: '/api/users/me';
};
export type DeleteCurrentUserErrors = {
  /**
   * Typed error
   */
  '4XX': ErrorResponse;
};
export type DeleteCurrentUserError = DeleteCurrentUserErrors[keyof DeleteCurrentUserErrors];
export type DeleteCurrentUserResponses = {
  /**
   * Successful Response
   */
  204: void;
};
export type DeleteCurrentUserResponse =
  DeleteCurrentUserResponses[keyof DeleteCurrentUserResponses];
export type GetCurrentUserData = {
  body?: never;
  path?: never;
  query?: never;
  url: '/api/users/me';
};
export type GetCurrentUserErrors = {
  /**
   * Typed error
   */
  '4XX': ErrorResponse;
};
export type GetCurrentUserError = GetCurrentUserErrors[keyof GetCurrentUserErrors];
export type GetCurrentUserResponses = {
  /**
   * Successful Response
   */
  200: UserPublic;
};
export type GetCurrentUserResponse = GetCurrentUserResponses[keyof GetCurrentUserResponses];
export type UpdateCurrentUserData = {
  body: UserUpdate;
  path?: never;
  query?: never;
  url: '/api/users/me';
};
export type UpdateCurrentUserErrors = {
  /**
   * Typed error
   */
  '4XX': ErrorResponse;
};
export type UpdateCurrentUserError = UpdateCurrentUserErrors[keyof UpdateCurrentUserErrors];
export type UpdateCurrentUserResponses = {
  /**
   * Successful Response
   */
  200: UserPublic;
};
export type UpdateCurrentUserResponse =
  UpdateCurrentUserResponses[keyof UpdateCurrentUserResponses];
export type GetCodePreviewData = {
  body?: never;
  path: {
    /**
     * Code
     */
    code: string;
  };
  query?: never;
  url: '/api/codes/{code}';
};
export type GetCodePreviewErrors = {
  /**
   * Typed error
   */
  '4XX': ErrorResponse;
};
export type GetCodePreviewError = GetCodePreviewErrors[keyof GetCodePreviewErrors];
export type GetCodePreviewResponses = {
  /**
   * Successful Response
   */
  200: CodePreview;
};
export type GetCodePreviewResponse = GetCodePreviewResponses[keyof GetCodePreviewResponses];
export type ListPlansData = {
  body?: never;
  path?: never;
  query?: never;
  url: '/api/plans';
};
export type ListPlansErrors = {
  /**
   * Typed error
   */
  '4XX': ErrorResponse;
};
export type ListPlansError = ListPlansErrors[keyof ListPlansErrors];
export type ListPlansResponses = {
  /**
   * Response Listplans
   *
   * Successful Response
   */
  200: Array<PlanPublic>;
};
export type ListPlansResponse = ListPlansResponses[keyof ListPlansResponses];
export type CreatePlanData = {
  body: PlanCreate;
  path?: never;
  query?: never;
  url: '/api/plans';
};
export type CreatePlanErrors = {
  /**
   * Typed error
   */
  '4XX': ErrorResponse;
};
export type CreatePlanError = CreatePlanErrors[keyof CreatePlanErrors];
export type CreatePlanResponses = {
  /**
   * Successful Response
   */
  204: void;
};
export type CreatePlanResponse = CreatePlanResponses[keyof CreatePlanResponses];
export type MarkPlanSegmentData = {
  body: SegmentMarkUpdate;
  path: {
    /**
     * Planid
     */
    planId: string;
    /**
     * Day
     */
    day: number;
  };
  query?: never;
  url: '/api/plans/{planId}/segments/{day}';
};
export type MarkPlanSegmentErrors = {
  /**
   * Typed error
   */
  '4XX': ErrorResponse;
};
export type MarkPlanSegmentError = MarkPlanSegmentErrors[keyof MarkPlanSegmentErrors];
export type MarkPlanSegmentResponses = {
  /**
   * Successful Response
   */
  204: void;
};
export type MarkPlanSegmentResponse = MarkPlanSegmentResponses[keyof MarkPlanSegmentResponses];
export type DeletePlanData = {
  body?: never;
  path: {
    /**
     * Planid
     */
    planId: string;
  };
  query?: never;
  url: '/api/plans/{planId}';
};
export type DeletePlanErrors = {
  /**
   * Typed error
   */
  '4XX': ErrorResponse;
};
export type DeletePlanError = DeletePlanErrors[keyof DeletePlanErrors];
export type DeletePlanResponses = {
  /**
   * Successful Response
   */
  204: void;
};
export type DeletePlanResponse = DeletePlanResponses[keyof DeletePlanResponses];
export type ListHizbProgressData = {
  body?: never;
  path?: never;
  query?: never;
  url: '/api/hizb-progress';
};
export type ListHizbProgressErrors = {
  /**
   * Typed error
   */
  '4XX': ErrorResponse;
};
export type ListHizbProgressError = ListHizbProgressErrors[keyof ListHizbProgressErrors];
export type ListHizbProgressResponses = {
  /**
   * Response Listhizbprogress
   *
   * Successful Response
   */
  200: Array<HizbProgressPublic>;
};
export type ListHizbProgressResponse = ListHizbProgressResponses[keyof ListHizbProgressResponses];
export type MarkHizbDayData = {
  body: HizbMarkUpdate;
  path: {
    /**
     * Groupid
     */
    groupId: string;
    /**
     * Date
     */
    date: string;
  };
  query?: never;
  url: '/api/groups/{groupId}/hizb-marks/{date}';
};
export type MarkHizbDayErrors = {
  /**
   * Typed error
   */
  '4XX': ErrorResponse;
};
export type MarkHizbDayError = MarkHizbDayErrors[keyof MarkHizbDayErrors];
export type MarkHizbDayResponses = {
  /**
   * Successful Response
   */
  204: void;
};
export type MarkHizbDayResponse = MarkHizbDayResponses[keyof MarkHizbDayResponses];
export type ChangeHizbPlanData = {
  body: HizbPlanChange;
  path: {
    /**
     * Groupid
     */
    groupId: string;
  };
  query?: never;
  url: '/api/groups/{groupId}/hizb-plan';
};
export type ChangeHizbPlanErrors = {
  /**
   * Typed error
   */
  '4XX': ErrorResponse;
};
export type ChangeHizbPlanError = ChangeHizbPlanErrors[keyof ChangeHizbPlanErrors];
export type ChangeHizbPlanResponses = {
  /**
   * Successful Response
   */
  204: void;
};
export type ChangeHizbPlanResponse = ChangeHizbPlanResponses[keyof ChangeHizbPlanResponses];
export type ListPositionsData = {
  body?: never;
  path?: never;
  query?: never;
  url: '/api/positions';
};
export type ListPositionsErrors = {
  /**
   * Typed error
   */
  '4XX': ErrorResponse;
};
export type ListPositionsError = ListPositionsErrors[keyof ListPositionsErrors];
export type ListPositionsResponses = {
  /**
   * Response Listpositions
   *
   * Successful Response
   */
  200: Array<PositionPublic>;
};
export type ListPositionsResponse = ListPositionsResponses[keyof ListPositionsResponses];
export type SavePositionData = {
  body: PositionUpdate;
  path: {
    book: Book;
  };
  query?: never;
  url: '/api/positions/{book}';
};
export type SavePositionErrors = {
  /**
   * Typed error
   */
  '4XX': ErrorResponse;
};
export type SavePositionError = SavePositionErrors[keyof SavePositionErrors];
export type SavePositionResponses = {
  /**
   * Successful Response
   */
  200: PositionPublic;
};
export type SavePositionResponse = SavePositionResponses[keyof SavePositionResponses];
export type ListCountersData = {
  body?: never;
  path?: never;
  query?: never;
  url: '/api/counters';
};
export type ListCountersErrors = {
  /**
   * Typed error
   */
  '4XX': ErrorResponse;
};
export type ListCountersError = ListCountersErrors[keyof ListCountersErrors];
export type ListCountersResponses = {
  /**
   * Response Listcounters
   *
   * Successful Response
   */
  200: Array<CounterPublic>;
};
export type ListCountersResponse = ListCountersResponses[keyof ListCountersResponses];
export type DeleteCounterData = {
  body?: never;
  path: {
    /**
     * Passageid
     */
    passageId: string;
  };
  query?: never;
  url: '/api/counters/{passageId}';
};
export type DeleteCounterErrors = {
  /**
   * Typed error
   */
  '4XX': ErrorResponse;
};
export type DeleteCounterError = DeleteCounterErrors[keyof DeleteCounterErrors];
export type DeleteCounterResponses = {
  /**
   * Successful Response
   */
  204: void;
};
export type DeleteCounterResponse = DeleteCounterResponses[keyof DeleteCounterResponses];
export type SaveCounterData = {
  body: CounterUpdate;
  path: {
    /**
     * Passageid
     */
    passageId: string;
  };
  query?: never;
  url: '/api/counters/{passageId}';
};
export type SaveCounterErrors = {
  /**
   * Typed error
   */
  '4XX': ErrorResponse;
};
export type SaveCounterError = SaveCounterErrors[keyof SaveCounterErrors];
export type SaveCounterResponses = {
  /**
   * Successful Response
   */
  200: CounterPublic;
};
export type SaveCounterResponse = SaveCounterResponses[keyof SaveCounterResponses];
export type CreateLiveSessionData = {
  body: LiveSessionCreate;
  path?: never;
  query?: never;
  url: '/api/live-sessions';
};
export type CreateLiveSessionErrors = {
  /**
   * Typed error
   */
  '4XX': ErrorResponse;
};
export type CreateLiveSessionError = CreateLiveSessionErrors[keyof CreateLiveSessionErrors];
export type CreateLiveSessionResponses = {
  /**
   * Successful Response
   */
  201: LiveSessionPublic;
};
export type CreateLiveSessionResponse =
  CreateLiveSessionResponses[keyof CreateLiveSessionResponses];
export type DiscoverGroupsData = {
  body?: never;
  path?: never;
  query?: {
    /**
     * Query
     */
    query?: string;
    /**
     * Book
     */
    book?: Book | '';
    /**
     * Cursor
     */
    cursor?: string;
  };
  url: '/api/discover';
};
export type DiscoverGroupsErrors = {
  /**
   * Typed error
   */
  '4XX': ErrorResponse;
};
export type DiscoverGroupsError = DiscoverGroupsErrors[keyof DiscoverGroupsErrors];
export type DiscoverGroupsResponses = {
  /**
   * Successful Response
   */
  200: DiscoverPage;
};
export type DiscoverGroupsResponse = DiscoverGroupsResponses[keyof DiscoverGroupsResponses];
export type CreateReportData = {
  body: ReportCreate;
  path?: never;
  query?: never;
  url: '/api/reports';
};
export type CreateReportErrors = {
  /**
   * Typed error
   */
  '4XX': ErrorResponse;
};
export type CreateReportError = CreateReportErrors[keyof CreateReportErrors];
export type CreateReportResponses = {
  /**
   * Successful Response
   */
  204: void;
};
export type CreateReportResponse = CreateReportResponses[keyof CreateReportResponses];
export type ExportCurrentUserData = {
  body?: never;
  path?: never;
  query?: never;
  url: '/api/users/me/export';
};
export type ExportCurrentUserErrors = {
  /**
   * Typed error
   */
  '4XX': ErrorResponse;
};
export type ExportCurrentUserError = ExportCurrentUserErrors[keyof ExportCurrentUserErrors];
export type ExportCurrentUserResponses = {
  /**
   * Successful Response
   */
  200: UserExport;
};
export type ExportCurrentUserResponse =
  ExportCurrentUserResponses[keyof ExportCurrentUserResponses];
export type GetHealthData = {
  body?: never;
  path?: never;
  query?: never;
  url: '/health';
};
export type GetHealthErrors = {
  /**
   * Typed error
   */
  '4XX': ErrorResponse;
};
export type GetHealthError = GetHealthErrors[keyof GetHealthErrors];
export type GetHealthResponses = {
  /**
   * Successful Response
   */
  200: Health;
};
export type GetHealthResponse = GetHealthResponses[keyof GetHealthResponses];
