import { useState } from 'react';
import { Button, Modal, Pressable, StyleSheet, Text, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../pegwise-frontend/src/styles/tokens.js';
import { FAKE_BILLING_OUTCOMES } from '../fakes/createFakeBilling.js';
import { FAKE_CARTOON_OUTCOMES } from '../fakes/createFakeCartoonService.js';

function OutcomePicker({ title, fake, outcomes }) {
    const [selectedOutcome, setSelectedOutcome] = useState(fake.getOutcome);

    function selectOutcome(outcome) {
        fake.setOutcome(outcome);
        setSelectedOutcome(outcome);
    }

    return (
        <View role="radiogroup" aria-label={title} style={styles.options}>
            <Text style={styles.title}>{title}</Text>
            {outcomes.map((outcome) => (
                <Pressable
                    key={outcome}
                    role="radio"
                    aria-checked={outcome === selectedOutcome}
                    onPress={() => selectOutcome(outcome)}
                    style={[styles.option, outcome === selectedOutcome && styles.selectedOption]}
                >
                    <Text>{outcome}</Text>
                </Pressable>
            ))}
        </View>
    );
}

/** A handle on the right edge of the window, which opens a menu that selects how the fake services answer. */
export default function DevMenu({ services: { billing, cartoonService } }) {
    const [isOpen, setIsOpen] = useState(false);

    // An automated browser takes the screenshots, which must show only the app.
    if (globalThis.navigator?.webdriver) {
        return null;
    }
    return (
        <>
            <Pressable
                role="button"
                aria-label="Development menu"
                hitSlop={spacing.sm}
                onPress={() => setIsOpen(true)}
                style={styles.handle}
            />
            <Modal
                transparent
                visible={isOpen}
                supportedOrientations={['portrait', 'landscape']}
                onRequestClose={() => setIsOpen(false)}
            >
                <View style={styles.scrim}>
                    <View style={styles.menu}>
                        <OutcomePicker title="Fake billing" fake={billing} outcomes={FAKE_BILLING_OUTCOMES} />
                        {cartoonService.setOutcome && (
                            <OutcomePicker
                                title="Fake cartoon service"
                                fake={cartoonService}
                                outcomes={FAKE_CARTOON_OUTCOMES}
                            />
                        )}
                        <Button title="Close" color={colors.primary} onPress={() => setIsOpen(false)} />
                    </View>
                </View>
            </Modal>
        </>
    );
}

const styles = StyleSheet.create({
    handle: {
        position: 'absolute',
        top: '45%',
        right: 0,
        width: spacing.sm,
        height: sizes.touchTarget,
        borderTopLeftRadius: radii.input,
        borderBottomLeftRadius: radii.input,
        backgroundColor: colors.borderStrong,
    },
    scrim: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        padding: spacing.lg,
        backgroundColor: colors.scrim,
    },
    menu: {
        width: '100%',
        maxWidth: 480,
        gap: spacing.lg,
        padding: spacing.lg,
        borderRadius: radii.card,
        backgroundColor: colors.surface,
    },
    title: { width: '100%', fontWeight: 'bold' },
    options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    option: { padding: spacing.md, borderRadius: radii.input, backgroundColor: colors.background },
    selectedOption: { backgroundColor: colors.accent },
});
