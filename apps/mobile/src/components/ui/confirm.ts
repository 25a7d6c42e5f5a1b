import { create } from 'zustand';
import { i18n } from '@/lib/i18n';

type Question = { title: string; message?: string; confirmLabel: string; cancelLabel?: string; destructive?: boolean };

export const useOpenQuestion = create<{ question: (Question & { answer: (yes: boolean) => void }) | null }>(() => ({ question: null }));

/** Asks in a sheet. Closing it, or asking something else meanwhile, answers no. */
export function confirm(question: Question): Promise<boolean> {
  useOpenQuestion.getState().question?.answer(false);
  return new Promise((resolve) => {
    function answer(yes: boolean) {
      useOpenQuestion.setState({ question: null });
      resolve(yes);
    }
    useOpenQuestion.setState({
      question: { ...question, answer },
    });
  });
}

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: i18n.t('common:discard.title'),
    message: i18n.t('common:discard.message'),
    confirmLabel: i18n.t('common:discard.confirm'),
    cancelLabel: i18n.t('common:discard.cancel'),
    destructive: true,
  });
}
