/** A group's record is `{ group, members, rounds }`; a round's record is `{ round, parts }`. */
import { randomUUID } from 'node:crypto';

import { generateCode } from '../scripts/apiClient.mjs';

const PART_COUNTS = { cevsen: 100, quran: 30 };
const INVITE_CODE_LENGTH = 6;

const getTimestamp = () => new Date().toISOString();

export function changePart(part, changes) {
  Object.assign(part, changes, { version: part.version + 1 });
}

function assignParts(parts, userId) {
  for (const part of parts) {
    changePart(part, { state: 'claimed', claimedBy: userId, claimedAt: getTimestamp() });
  }
}

function splitIntoShares(parts, shareCount) {
  const getOffset = (index) =>
    index * Math.floor(parts.length / shareCount) + Math.min(index, parts.length % shareCount);
  return Array.from({ length: shareCount }, (_, index) =>
    parts.slice(getOffset(index), getOffset(index + 1)),
  );
}

function distributeParts({ group, members }, { round, parts }) {
  if (group.mode === 'equal') {
    const shares = splitIntoShares(parts, members.length);
    shares.forEach((share, index) => assignParts(share, members[index].user.id));
  } else if (group.mode === 'turn') {
    const offset = (round.number - 1) * parts.length;
    parts.forEach((part, index) =>
      assignParts([part], members[(offset + index) % members.length].user.id),
    );
  }
}

export function startRound(record) {
  const { group, rounds } = record;
  const round = {
    id: randomUUID(),
    groupId: group.id,
    number: rounds.length + 1,
    status: 'active',
    startedAt: getTimestamp(),
    completedAt: null,
  };
  const parts = Array.from({ length: PART_COUNTS[group.book] }, (_, offset) => ({
    id: randomUUID(),
    roundId: round.id,
    index: offset + 1,
    state: 'open',
    claimedBy: null,
    claimedAt: null,
    readAt: null,
    viaPrint: false,
    version: 0,
  }));
  rounds.push({ round, parts });
  group.currentRoundId = round.id;
  if (round.number > 1) distributeParts(record, { round, parts });
}

export function updateRoundStatus({ round, parts }) {
  const isComplete = parts.every((part) => part.state === 'read');
  round.status = isComplete ? 'complete' : 'active';
  round.completedAt = isComplete ? getTimestamp() : null;
}

export function isMember({ members }, user) {
  return members.some((member) => member.user === user);
}

export function addMember(record, user) {
  if (isMember(record, user)) return;
  const { group, members, rounds } = record;
  members.push({ user, turnOrder: members.length + 1, joinedAt: getTimestamp() });
  if (group.mode === 'equal' && rounds.length === 1) {
    const shares = splitIntoShares(rounds[0].parts, group.expectedMembers);
    const openShare = shares.find((share) => share.every((part) => part.state === 'open'));
    assignParts(openShare ?? [], user.id);
  }
}

export function createGroupRecord(settings, admin) {
  const inviteCode = generateCode(INVITE_CODE_LENGTH);
  const group = {
    ...settings,
    id: randomUUID(),
    adminId: admin.id,
    expectedMembers: settings.mode === 'equal' ? settings.expectedMembers : null,
    inviteCode,
    inviteUrl: `https://halka.example/j/${inviteCode}`,
    createdAt: getTimestamp(),
  };
  const record = { group, members: [], rounds: [] };
  startRound(record);
  addMember(record, admin);
  return record;
}

export function toBoard({ group, members, rounds }) {
  return {
    group,
    ...rounds.at(-1),
    members: members.map(({ user, ...membership }) => ({
      ...membership,
      userId: user.id,
      displayName: user.displayName,
      hizbPlanDays: null,
      hizbStartDate: null,
      hizbReadDates: [],
    })),
  };
}

export function toSummary({ group, members, rounds }, user) {
  const { round, parts } = rounds.at(-1);
  const listParts = (state) => parts.filter((part) => part.state === state);
  const listOwnParts = (state) => listParts(state).filter((part) => part.claimedBy === user.id);
  return {
    ...group,
    memberCount: members.length,
    roundNumber: round.number,
    roundStatus: round.status,
    partCount: parts.length,
    claimedCount: listParts('claimed').length,
    readCount: listParts('read').length,
    myClaimedIndexes: listOwnParts('claimed').map((part) => part.index),
    myReadCount: listOwnParts('read').length,
    hizbPlanDays: null,
    hizbStartDate: null,
  };
}
