import * as v from 'valibot';
import { applyAnswerToMissedItems } from '../../engine/quiz/missedItems.js';
import { countSchema, timestampSchema } from '../schemas.js';
import { questionKeySchema } from './quizSchemas.js';

const missedItemSchema = v.object({
  questionKey: questionKeySchema,
  misses: countSchema,
  lastSeen: timestampSchema,
});

export function createMissedItemsStore(persistence) {
  const store = persistence.createPersistedStore({
    name: 'quiz',
    key: 'quiz.missed',
    version: 1,
    schema: v.object({ missedItems: v.array(missedItemSchema) }),
    defaultState: { missedItems: [] },
  });

  function recordAnswer(questionKey, isCorrect) {
    store.setState(({ missedItems }) => ({
      missedItems: applyAnswerToMissedItems(missedItems, questionKey, isCorrect, Date.now()),
    }));
  }

  return { ...store, recordAnswer, reset: () => store.setState({ missedItems: [] }) };
}
