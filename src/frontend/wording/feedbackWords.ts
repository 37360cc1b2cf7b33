import {defineMessages} from 'react-intl';

export const feedbackWords = defineMessages({
  title: {id: 'feedback.title', defaultMessage: 'Send feedback'},
  label: {id: 'feedback.label', defaultMessage: 'Your message'},
  placeholder: {
    id: 'feedback.placeholder',
    defaultMessage: 'A missing piste, a wrong turn, an idea…',
  },
  asUser: {
    id: 'feedback.asUser',
    defaultMessage:
      'It goes to our team with your account and the app’s version.',
  },
  asGuest: {
    id: 'feedback.asGuest',
    defaultMessage:
      'It goes to our team with the app’s version, and nothing that says who you are.',
  },
  send: {id: 'feedback.send', defaultMessage: 'Send'},
  sent: {id: 'feedback.sent', defaultMessage: 'Thank you. We have it.'},
  waiting: {
    id: 'feedback.waiting',
    defaultMessage: 'Saved. It will be sent when there is a connection.',
  },
});
