// {answer} is the member's own text, in quotes. It may be a word or a whole sentence, grand or
// small ("Lunch", "Seeing someone finally get it"), so each question has to suit them all.

export const WORK_HIGHLIGHT_QUESTIONS = {
  recommendation: [
    'The high point of your working day: {answer}. If I walked past at that moment, what would I see?',
    'Your favourite bit of a working day: {answer}. What gets you through the duller stretches?',
  ],
  memory: [
    'The best part of your working day: {answer}. What was the best part of a school day?',
    'Your favourite bit of a working day: {answer}. Which other little thing has made your day lately?',
  ],
  daydream: [
    'The high point of your working day: {answer}. If that moment had a theme song, what would it be?',
    'Your workday highlight: {answer}. As a child, what did you imagine the best part of a job would be?',
    'Your workday highlight: {answer}. If you could add one wildly unrealistic perk, what would it be?',
  ],
  opinion: [
    'Asked for the best part of a working day, you said {answer}. What’s the best part of a day off?',
    'Your workday highlight: {answer}. Which part of the day would you gladly hand to a robot?',
    'For the best bit of a working day, you put {answer}. What comes a close second?',
    'For the best bit of a working day, you put {answer}. What do you love about it?',
  ],
};

export const WISH_QUESTIONS = {
  memory: [
    'On your list to try: {answer}. Who or what first put the idea in your head?',
    'Something you’d love to try: {answer}. What’s the last wish you ticked off, and how was it?',
    'Asked what you’d love to try, you said {answer}. What did you nearly write instead?',
  ],
  choice: [
    'On your list to try: {answer}. Accomplice, cheerleader or photographer: what job would you give me?',
  ],
  daydream: [
    'Something you’d love to try: {answer}. The day it happens, what’s the celebration dinner?',
    'On your list to try: {answer}. If we plotted it on a napkin over dinner, what would step one be?',
    'Your wish list says {answer}. If you could keep one photo from that day, what would be in it?',
    'Your wish list says {answer}. Once you’ve done it, who’s never going to hear the end of it?',
    'On your list to try: {answer}. If it were all arranged for tomorrow, what would you be looking up tonight?',
  ],
  opinion: [
    'Asked what you’d love to try, you said {answer}. When you picture it, what’s the best bit?',
    'Your wish list says {answer}. How does it go in your head, and how do you suspect it will really go?',
  ],
};
