import { hasAccess } from '@salpim/contract/access';
import type {
  QuestionActivity,
  QueueCounts,
  WaitingQuestion,
} from '@salpim/contract/overview-staff';
import type { User } from '@salpim/contract/user';
import { eq, isNotNull } from 'drizzle-orm';
import type { Services } from '../../common/services';
import { countQueue } from '../../db/queue-count';
import { giftOrders } from '../../db/schema/gifts';
import { doctorProfiles, users } from '../../db/schema/users';
import { countEvidenceQueue } from '../answers/evidence.service';
import {
  countInboxQuestions,
  findOldestWaitingQuestion,
  getQuestionQueueCounts,
  listDailyQuestionStatistics,
} from '../questions/statistics.service';

async function getRoleQueueCounts(services: Services, user: User): Promise<QueueCounts> {
  const { db } = services;
  if (!hasAccess(user, 'editor')) return {};
  if (!hasAccess(user, 'operator')) return { answersWithoutEvidence: await countEvidenceQueue(db) };

  const [questionCounts, pendingDoctors, requestedOrders, deletionRequests] = await Promise.all([
    getQuestionQueueCounts(services),
    countQueue(db, doctorProfiles.appliedAt, eq(doctorProfiles.status, 'pending')),
    countQueue(db, giftOrders.createdAt, eq(giftOrders.status, 'requested')),
    countQueue(db, users.deletionRequestedAt, isNotNull(users.deletionRequestedAt)),
  ]);
  return { ...questionCounts, pendingDoctors, requestedOrders, deletionRequests };
}

export async function getQueueCounts(services: Services, user: User): Promise<QueueCounts> {
  const counts = await getRoleQueueCounts(services, user);
  if (hasAccess(user, 'doctor')) counts.inboxQuestions = await countInboxQuestions(services, user);
  return counts;
}

async function findWaitingQuestion(
  services: Services,
  status: 'pending' | 'open',
): Promise<WaitingQuestion | null> {
  const question = await findOldestWaitingQuestion(services, status);
  if (!question) return null;
  const { id, title, specialty, createdAt } = question;
  return { id, title, specialty, createdAt };
}

export async function getQuestionActivity(services: Services): Promise<QuestionActivity> {
  const [oldestPending, oldestOpen, days] = await Promise.all([
    findWaitingQuestion(services, 'pending'),
    findWaitingQuestion(services, 'open'),
    listDailyQuestionStatistics(services),
  ]);
  return { oldestPending, oldestOpen, days };
}
