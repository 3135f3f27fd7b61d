import { useNavigation } from '@react-navigation/native';
import { useAppModel } from './appModel.js';

export function useQuizNavigation() {
  const navigation = useNavigation();
  const { quiz } = useAppModel();
  return {
    startQuiz: (mode, chapter) =>
      navigation.navigate('Question', { session: quiz.startSession(mode, chapter) }),
    openResults: (attempt) => navigation.navigate('Results', { attempt }),
  };
}
