import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { countUnits, hasLeftTeam, type RoundMember } from '@domain/potRound';
import { maxDrinkUnits, type DrinkKind, type Pot, type RoundDrink } from '@stickside/contract';
import { Button, PersonRow, RowGroup, Section, Stepper } from '@ui/shared/components';
import { joinDetails } from '@ui/shared/i18n';

import { usePotFormatters } from '../hooks/usePotFormatters';

interface RoundProps {
  pot: Pot;
  drinks: RoundDrink[];
  /** The kind that the steppers edit. */
  kind: DrinkKind;
  onChange: (memberIds: string[], unitChange: number) => void;
}

interface TeamRoundSectionProps extends RoundProps {
  title: string;
  members: RoundMember[];
  hasAddAll: boolean;
}

export function TeamRoundSection({
  title,
  members,
  hasAddAll,
  ...roundProps
}: TeamRoundSectionProps): ReactNode {
  const { t } = useTranslation();
  if (members.length === 0) return null;
  const memberIds = members
    .map(member => member.memberId)
    .filter(memberId => !hasLeftTeam(roundProps.pot, memberId));
  return (
    <Section
      title={title}
      detail={String(members.length)}
      action={
        hasAddAll && (
          <Button
            label={t('pot.teamRound.addAll')}
            icon="plus"
            variant="soft"
            size="small"
            onPress={() => roundProps.onChange(memberIds, 1)}
          />
        )
      }
    >
      <RowGroup>
        {members.map(member => (
          <MemberRow key={member.memberId} member={member} {...roundProps} />
        ))}
      </RowGroup>
    </Section>
  );
}

function MemberRow({
  member,
  pot,
  drinks,
  kind,
  onChange,
}: RoundProps & { member: RoundMember }): ReactNode {
  const { t } = useTranslation();
  const { formatEntry } = usePotFormatters();
  const { memberId, name } = member;
  const units = countUnits(drinks, kind, memberId);
  const otherDrink = drinks.find(drink => drink.memberId === memberId && drink.kind !== kind);
  const hasLeft = hasLeftTeam(pot, memberId);
  const labelValues = { name, drink: formatEntry({ kind }) };
  return (
    <PersonRow
      person={member}
      subtitle={joinDetails(
        hasLeft && t('pot.hasLeft'),
        otherDrink && `+ ${formatEntry(otherDrink)}`,
      )}
      action={
        <Stepper
          size="small"
          value={units}
          minValue={0}
          maxValue={hasLeft ? 0 : maxDrinkUnits}
          decreaseLabel={t('pot.teamRound.decrease', labelValues)}
          increaseLabel={t('pot.teamRound.increase', labelValues)}
          onChange={value => onChange([memberId], value - units)}
        />
      }
    />
  );
}
