import { z } from 'zod';

import { BOOKS } from '../../utils/books';
import { groupNameSchema } from '../../utils/names';

export const MAX_EXPECTED_MEMBERS = 100;
export const CEVSEN_MODES = ['equal', 'turn', 'open'];

function buildRequestBody({ name, book, isPublic, cevsenMode, expectedMembers, hizbPlan }) {
  const body = { name, book, isPublic };
  if (book === 'quran') return { ...body, mode: 'open' };
  if (book === 'hizb') return { ...body, mode: 'perMember', ...hizbPlan };
  return cevsenMode === 'equal'
    ? { ...body, mode: 'equal', expectedMembers }
    : { ...body, mode: cevsenMode };
}

/** Parses the form's values into the body of createGroup. */
export const groupFormSchema = z
  .object({
    name: groupNameSchema,
    book: z.enum(BOOKS),
    cevsenMode: z.enum(CEVSEN_MODES),
    expectedMembers: z.int().min(1).max(MAX_EXPECTED_MEMBERS),
    hizbPlan: z.object({ hizbPlanDays: z.int(), hizbStartDate: z.iso.date() }),
    isPublic: z.boolean(),
  })
  .transform(buildRequestBody);

export function getDefaultFormValues(today) {
  return {
    name: '',
    book: 'quran',
    cevsenMode: 'equal',
    expectedMembers: 10,
    hizbPlan: { hizbPlanDays: 32, hizbStartDate: today },
    isPublic: false,
  };
}
