import type { Tip } from './tip';
import { TIP_SOURCES } from './tip-sources';

export const HEALTH_TIPS: readonly Tip[] = [
  {
    id: 'when-to-start',
    title: 'When to start',
    summary: 'Climb first. The board can wait until your fingers are ready.',
    illustrationLabel: 'A path climbs a mountain past three stages: climb, feet down, hang.',
    sections: [
      {
        heading: 'Your first year belongs on the wall',
        text: 'At first, climbing itself loads your fingers as much as they can use, and teaches you to move as well. Tendons need months to years to adapt, far longer than muscles. That is why most coaches suggest a year or more of regular climbing before heavy finger training.',
      },
      {
        heading: 'Signs that you are ready',
        text: 'You are an adult, you have climbed about twice a week for a year, nothing hurts, and you can hang from a jug for 20 seconds with your shoulders engaged. If that is not you yet, keep your feet on the floor for every hang.',
      },
      {
        heading: 'Begin with less than you can do',
        text: 'Train twice a week, open-handed, on an edge of 30 mm or deeper. Take off enough weight to finish each hang with about five seconds in reserve, and end the session after a set that you cannot complete.',
      },
      {
        heading: 'Swap, do not stack',
        text: 'A hangboard session is a hard day for your fingers. Let it replace some hard climbing instead of filling your rest days.',
      },
    ],
    stopAdvice:
      'Stop at any pain in a finger, wrist, elbow or shoulder. Ask a physiotherapist or doctor before you start if you have had an injury there, or have a heart or joint condition.',
    sources: [TIP_SOURCES.horst, TIP_SOURCES.strengthClimbing],
  },
  {
    id: 'rest-days',
    title: 'Rest days count',
    summary: 'Leave 48 hours between hard finger sessions.',
    illustrationLabel: 'A week with training on Monday, Wednesday and Friday, 48 hours apart.',
    sections: [
      {
        heading: 'Two days apart',
        text: 'Training is the signal, and rest is when your body answers it. Coaches widely advise 48 hours between hard finger sessions, and up to 72 after long, pumpy ones. This comes from experience more than from trials, so take longer if you need it.',
      },
      {
        heading: 'Count your climbing too',
        text: 'Hard bouldering, board climbing and campusing are finger sessions. Two hangboard days a week are enough for most people who also climb. If you do both on one day, hang first, while you are fresh.',
      },
      {
        heading: 'What a rest day can hold',
        text: 'Walk, stretch, train your legs, or do a few very light pulls with your feet on the floor. Sleep well and eat enough: a body that is short of either repairs slowly.',
      },
      {
        heading: 'Do not catch up',
        text: 'When you miss a day, your plan moves later and nothing is lost. Two sessions squeezed together do more harm than one done late.',
      },
    ],
    stopAdvice:
      'Take another day off if your fingers are still stiff or tender. See a physiotherapist or doctor if they are no better after a week, or if a joint stays swollen.',
    sources: [TIP_SOURCES.strengthClimbing, TIP_SOURCES.gilmore],
  },
  {
    id: 'injury-signs',
    title: 'Finger injury signs',
    summary: 'Tired forearms are fine. Pain in one spot is not.',
    illustrationLabel:
      'A finger from the side. Bands hold the tendon to the bones, and the A2 pulley near the base is marked.',
    sections: [
      {
        heading: 'What is normal',
        text: 'A pump, dull tiredness in both forearms and warm skin are part of training. They are spread out, about the same on both sides, and gone in a day or two.',
      },
      {
        heading: 'What is not',
        text: 'Be wary of pain that you can point to with one fingertip, swelling, bruising, or a finger that will not fully bend or straighten. The same goes for pain that fades as you warm up and comes back afterwards.',
      },
      {
        heading: 'The pulleys',
        text: 'Small bands called pulleys hold the tendons against the bones. The one injured most often is the A2, at the base of the finger on the palm side, usually in the ring finger. It typically goes when a foot slips while you crimp, or on a sudden pull. A pop that you can hear suggests a rupture.',
      },
      {
        heading: 'If it happens',
        text: 'Step down and end the session. Take off any rings before the finger swells. Do not hang again to test it, and do not tape it up or take painkillers in order to carry on. Note the grip and the load: whoever treats you will ask.',
      },
    ],
    stopAdvice:
      'See a doctor or hand therapist within a day or two after a pop, or for swelling or bruising. Go the same day if the finger looks bent, is numb or will not move. Have any other pain checked if it lasts a week.',
    sources: [TIP_SOURCES.pulleyInjuries, TIP_SOURCES.schweizer],
  },
  {
    id: 'skin-care',
    title: 'Look after your skin',
    summary: 'Smooth, clean and supple skin does not tear.',
    illustrationLabel: 'A hand with its calluses marked, beside a file and a tin of balm.',
    sections: [
      {
        heading: 'Before you hang',
        text: 'Start with clean, dry hands, short nails and no rings. Use a little chalk and brush the holds. Save the cream for later: it makes edges slippery.',
      },
      {
        heading: 'On the board',
        text: 'Set your fingers before you load them, so that the skin does not fold or slide. Wood is usually gentler than resin. If a fingertip turns pink and shiny, it is nearly through: finish for the day.',
      },
      {
        heading: 'Afterwards',
        text: 'Wash the chalk off and use a balm, again before bed if your skin is dry. About once a week, file calluses level with the skin around them. It is the raised ridge that catches and tears.',
      },
      {
        heading: 'Splits and flappers',
        text: 'Rinse the wound, trim loose dead skin with clean scissors and cover it. Let it close before you hang on it again, because a sore fingertip changes your grip and shifts the load to the other fingers.',
      },
    ],
    stopAdvice:
      'Stop when skin bleeds or splits. See a pharmacist or doctor if a wound turns hot, red or swollen or leaks pus, and go the same day if the redness spreads or you have a fever.',
    sources: [TIP_SOURCES.flashed, TIP_SOURCES.dailyCrimp],
  },
  {
    id: 'under-18s',
    title: 'Under 18?',
    summary: 'Growing fingers get injured differently. Train with a coach.',
    illustrationLabel:
      'The bones of a finger, with the growth plate beside the middle joint marked.',
    sections: [
      {
        heading: 'Your bones are still growing',
        text: 'Finger bones grow from soft plates near the joints, and these stay weaker than the tendons that pull on them until growth ends. Stress injuries to the plates are the most common injury in teenage climbers: 45 % of their injuries in one study, mostly in the middle and ring fingers.',
      },
      {
        heading: 'When the risk is highest',
        text: 'It peaks during a growth spurt, and crimping adds to it. Getting stronger quickly does not mean that your bones have caught up.',
      },
      {
        heading: 'The plans here are written for adults',
        text: 'Use a hangboard only with a qualified youth coach, and with a parent or guardian knowing. Leave out added weight, full crimps, small edges and one-arm hangs. The British Mountaineering Council advises young climbers against campus boards.',
      },
      {
        heading: 'What helps more',
        text: 'Climb many styles, work on your footwork, build general strength, eat enough and take real rest days. All of that improves your climbing without gambling your fingers.',
      },
    ],
    stopAdvice:
      'Stop at any finger pain or swelling, especially on the back of the middle joint, and tell an adult. See a doctor before you climb again, even if it seems minor: an untreated growth plate injury can do lasting damage.',
    sources: [TIP_SOURCES.growthPlates, TIP_SOURCES.bmc],
  },
];
