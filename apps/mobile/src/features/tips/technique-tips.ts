import type { Tip } from './tip';
import { TIP_SOURCES } from './tip-sources';

export const TECHNIQUE_TIPS: readonly Tip[] = [
  {
    id: 'warm-up',
    title: 'Warm up well',
    summary: 'Pulse first, big holds next, your working edge last.',
    illustrationLabel: 'Four rising steps, at 50, 70, 80 and 90 per cent, lead to the working set.',
    sections: [
      {
        heading: 'Start away from the board',
        text: 'Spend five to ten minutes getting warm: skip, jog on the spot or climb something easy. Then circle your shoulders, elbows and wrists, and open and close your hands. Your fingers should feel warm before they touch an edge.',
      },
      {
        heading: 'Go from big to small',
        text: 'Hang from the jugs, then load your deepest edge with your feet on the floor. Generated and ready-made plans open with these hangs. They are the grey bars at the start of a session.',
      },
      {
        heading: 'Ramp up to the real thing',
        text: 'Do three or four short hangs on your working edge, in the grip that you are about to train, rising from about half of the load to about 90 %. Before maximal hangs the whole warm-up should take 20 to 30 minutes, and longer in a cold room.',
      },
      {
        heading: 'Treat it as a check',
        text: 'The last warm-up hang tells you what kind of day it is. If it feels much harder than usual, take weight off or rest. A skipped session costs you nothing.',
      },
    ],
    stopAdvice:
      'Stop if a finger hurts during the warm-up, even if the pain eases as you go on. See a physiotherapist or doctor if it is back at the next session.',
    sources: [TIP_SOURCES.horst, TIP_SOURCES.strengthClimbing],
  },
  {
    id: 'shoulder-form',
    title: 'Hang with good form',
    summary: 'Shoulders engaged, elbows soft, body still.',
    illustrationLabel:
      'Two climbers hang from a board. One has a long neck and soft elbows. The other has sagged, with the shoulders up by the ears.',
    sections: [
      {
        heading: 'Make room for your neck',
        text: 'Before your feet leave the floor, draw your shoulders gently away from your ears. You should feel the muscles around your shoulder blades take the weight. There is no need to squeeze them together.',
      },
      {
        heading: 'Keep your elbows soft',
        text: 'Hang with nearly straight arms, hands about shoulder width apart. Look ahead, keep your ribs down and let your legs hang still, slightly in front of you.',
      },
      {
        heading: 'Get on and off slowly',
        text: 'Place each finger, tighten up, and only then lift your feet. Never jump to a hold. Put your feet down before you let go, and use a step if the board is high: slipping off is a shock to fingers and skin.',
      },
      {
        heading: 'Losing form is failing',
        text: 'A hang is over when your shoulders sag or your fingers open, even if you could cling on. Hangs longer than about 30 seconds are hard on the shoulders, so support your feet for those.',
      },
    ],
    stopAdvice:
      'Stop if a shoulder or elbow pinches, or if your arm tingles or goes numb. See a physiotherapist or doctor if that returns, wakes you at night or comes with weakness.',
    sources: [TIP_SOURCES.strengthClimbing],
  },
  {
    id: 'grip-positions',
    title: 'Know your grips',
    summary: 'Train open hand and half crimp. Leave the full crimp for the rock.',
    illustrationLabel: 'Side views of an open hand, a half crimp and a full crimp.',
    sections: [
      {
        heading: 'Open hand',
        text: 'Your fingers are long and only gently curved over the edge. It is the kindest position for the pulleys, the small bands that hold your tendons against the bone, and the one to learn first.',
      },
      {
        heading: 'Half crimp',
        text: 'The middle joints bend to about a right angle and the thumb stays off. Most plans and tests use it. Hold that angle for the whole hang: if your fingers slide open, the load is too high.',
      },
      {
        heading: 'Full crimp',
        text: 'The fingers fold tighter and the thumb locks over the index finger. In a crimp, the pulley at the base of the finger carries about three times the force at the fingertip. No generated or ready-made plan asks for a full crimp.',
      },
      {
        heading: 'Drags and pockets',
        text: 'A three-finger drag is an open hand without the little finger. With two or three fingers, start much lighter than you think you need to, and keep the spare fingers loose instead of curling them hard into your palm.',
      },
    ],
    stopAdvice:
      'Stop if a grip causes pain in one finger or in your palm. See a physiotherapist or doctor if it lasts more than a few days, or straight away if you felt a pop.',
    sources: [TIP_SOURCES.schweizer, TIP_SOURCES.horst],
  },
  {
    id: 'taking-weight-off',
    title: 'Take weight off',
    summary: 'Feet, a band or a pulley make any edge the right edge.',
    illustrationLabel:
      'One climber hangs with the feet on a box. Another is lifted by a weight on a pulley.',
    sections: [
      {
        heading: 'Lighter is normal',
        text: 'Your body weight is just a number, and it is often the wrong one. Repeaters are usually done at 60 to 80 % of your maximum and endurance work lower still, so strong climbers take weight off too.',
      },
      {
        heading: 'With your feet',
        text: 'Keep your toes on the floor and bend your knees, or rest a foot on a steady chair in front of you. The further away the chair, the less it helps. Stand on a bathroom scale to see what your feet carry.',
      },
      {
        heading: 'With a band',
        text: 'Fix a resistance band below the board and put a foot or knee in it. It helps most when stretched, so hang at the same height each time. Check it for nicks, and keep it away from your face.',
      },
      {
        heading: 'With a pulley',
        text: 'A cord runs from your harness, over a pulley, to a weight. This is the easiest way to repeat a load exactly. Screw the pulley into something solid and keep your feet out from under the weight. Enter the help as a negative added weight, and your charts will show you needing less of it.',
      },
    ],
    stopAdvice:
      'Stop if a hang still hurts with weight taken off. Pain under a light load is a reason to see a physiotherapist or doctor, not to go lighter again.',
    sources: [TIP_SOURCES.strengthClimbing, TIP_SOURCES.gilmore],
  },
  {
    id: 'progression',
    title: 'Progress slowly',
    summary: 'Change one thing at a time, and go easy every fourth week.',
    illustrationLabel: 'Eight weeks of training rise in two waves. Weeks 4 and 8 are lower.',
    sections: [
      {
        heading: 'Earn each step',
        text: 'Make a session harder only after you have finished every hang with good form and a little in reserve. Muscles adapt in weeks, but tendons and pulleys take months, so feeling ready is not enough.',
      },
      {
        heading: 'One change at a time',
        text: 'When you go beyond your plan, add a set, or a little weight, or move to a smaller edge, but not all at once. A step of 1 to 2 kg (2 to 4 lb) or 1 to 2 mm is plenty. When you move to a smaller edge, take the added weight off and build up again.',
      },
      {
        heading: 'Keep the light weeks light',
        text: 'Every fourth week, a generated plan drops to about 70 % of the hang time. It should feel too easy. That is when the last three weeks turn into strength.',
      },
      {
        heading: 'Measure now and then',
        text: 'Test your maximum about every six weeks, on the same edge and in the same grip. A single bad session means little. After three weeks away, start below where you stopped.',
      },
    ],
    stopAdvice:
      'Stop adding load if you get weaker for three sessions in a row, or if your fingers are stiff in the morning. See a physiotherapist or doctor if a week of rest does not clear it.',
    sources: [TIP_SOURCES.horst, TIP_SOURCES.strengthClimbing, TIP_SOURCES.retesting],
  },
];
