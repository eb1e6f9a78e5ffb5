import { fireEvent, screen } from "@testing-library/react-native";
import { AxiosError, type InternalAxiosRequestConfig } from "axios";
import { WelcomeScreen } from "@/components/welcome/welcome-screen";
import { en } from "@/lib/language/en";
import { openApp, press } from "./harness";

const refuse = jest.fn(async (config: InternalAxiosRequestConfig) => {
  const data = { code: "invalid_credentials", message: "Refused" };
  throw new AxiosError("Refused", undefined, config, undefined, {
    status: 401,
    statusText: "",
    headers: {},
    config,
    data,
  });
});

function fill(email: string, password: string) {
  fireEvent.changeText(screen.getByLabelText("Email"), email);
  fireEvent.changeText(screen.getByLabelText("Password"), password);
}

test("each bad field shows its own error, and nothing is sent", async () => {
  await (await openApp({}, refuse)).show(<WelcomeScreen />);
  await press("radio", "Create account");
  fill("ana", "short");
  await press("button", "Create account");

  expect(screen.getByText(`Name: ${en.invalid.empty}`)).toBeOnTheScreen();
  expect(screen.getByText(`Email: ${en.invalid.fields.email}`)).toBeOnTheScreen();
  expect(screen.getByText(/^Password: use at least \d+ characters/)).toBeOnTheScreen();
  expect(refuse).not.toHaveBeenCalled();
});

test.each([
  ["a wrong password", refuse, en.errors.invalid_credentials],
  ["no connection", undefined, en.errors.offline],
])("%s shows inline and keeps what was typed", async (_, adapter, message) => {
  await (await openApp({}, adapter)).show(<WelcomeScreen />);
  fill("ana@example.org", "correct horse");
  await press("button", "Sign in");

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText("Email")).toHaveDisplayValue("ana@example.org");
  expect(screen.getByLabelText("Password")).toHaveDisplayValue("correct horse");
});
