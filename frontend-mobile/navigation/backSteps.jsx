import times from "lodash/times";

import { useBackStep } from "@/device/browser";

const BackStep = ({ onBack }) => {
  useBackStep(true, onBack);
  return null;
};

// A navigator's layout, which gives a browser's Back one step for each that the navigator has.
export const withBackSteps = ({ state, navigation, children }) => (
  <>
    {times((state.history ?? state.routes).length - 1, (step) => (
      <BackStep key={step} onBack={navigation.goBack} />
    ))}
    {children}
  </>
);
