// {answer} is the member's own text, in quotes. It may be a word or a whole sentence, grand or
// small ("Lunch", "Seeing someone finally get it"), so each question has to suit them all.

export const WORK_HIGHLIGHT_QUESTIONS = {
  recommendation: [
    'The high point of your working day: {answer}. What takes that from good to perfect?',
    'Your favourite bit of a working day: {answer}. What saves the days that don’t have it?',
  ],
  memory: [
    'The best part of your working day: {answer}. What was the best part of a school day?',
    'Your favourite bit of a working day: {answer}. When was it last especially good?',
  ],
  daydream: [
    'The high point of your working day: {answer}. If that moment had a theme song, what would it be?',
    'Asked for the best part of a working day, you said {answer}. What would ten-year-old you make of that?',
    'Your workday highlight: {answer}. If you could add a second, however unrealistic, what would it be?',
  ],
  opinion: [
    'Asked for the best part of a working day, you said {answer}. What’s the best part of a day off?',
    'Your workday highlight: {answer}. What else in life gives you the same feeling?',
    'For the best bit of a working day, you put {answer}. Which small joy comes a close second?',
    'For the best bit of a working day, you put {answer}. What does that give away about you?',
  ],
};

export const WISH_QUESTIONS = {
  memory: [
    'On your list to try: {answer}. Who or what first put the idea in your head?',
    'Something you’d love to try: {answer}. What’s the closest you’ve come so far?',
    'Asked what you’d love to try, you said {answer}. How did that daydream start?',
  ],
  choice: [
    'On your list to try: {answer}. Would you want an accomplice, a cheerleader or no witnesses, and why?',
  ],
  daydream: [
    'Something you’d love to try: {answer}. The day it happens, what’s the celebration dinner?',
    'Asked what you’d love to try, you said {answer}. If we plotted it over dinner, what would step one be?',
    'Your wish list says {answer}. If you could keep one photo from that day, what would be in it?',
    'Your wish list says {answer}. What’s a pocket-sized version that would fit into a date?',
    'On your list to try: {answer}. If it were all arranged for tomorrow, how would you feel tonight?',
  ],
  opinion: [
    'Asked what you’d love to try, you said {answer}. When you picture it, what’s the best bit?',
    'Your wish list says {answer}. What else is on there that I should ask about over dinner?',
  ],
};
