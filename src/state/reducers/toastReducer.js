import { createSlice } from "@reduxjs/toolkit";

const toastSlice = createSlice({
    name: "toast",
    initialState: null,
    reducers: {
        /** The payload is `{ message, undoAction }`; the Undo button dispatches the optional `undoAction`. */
        toastShown: (state, { payload }) => payload,
        toastHidden: () => null
    }
});

export const { toastHidden, toastShown } = toastSlice.actions;

export const selectToast = (state) => state.toast;

export default toastSlice.reducer;
